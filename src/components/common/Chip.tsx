import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { AppText } from './AppText';
import { spoken } from './format';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  detail?: string;
  selected: boolean;
  onPress(): void;
}

/** One of a radio group. */
export function Chip({
  title,
  detail,
  selected,
  onPress,
}: ChipProps): ReactElement {
  const { accent } = useWorld();
  const color = selected ? colors.ink : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={spoken(title, detail)}
      onPress={onPress}
      style={[
        layout.center,
        styles.chip,
        selected && { backgroundColor: accent },
      ]}
    >
      <AppText variant="label" color={color}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={color}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.glass,
  },
});
