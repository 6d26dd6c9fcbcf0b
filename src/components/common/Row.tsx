import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  label?: string;
  icon?: IconName;
  color?: string;
  onPress?(): void;
  trailing?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
}

/** A translucent list row, which is a button when it has `onPress`. */
export function Row({
  title,
  detail,
  label = detail ? `${title}, ${detail}` : title,
  icon,
  color,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color={colors.muted} />,
  children,
}: RowProps): ReactElement {
  const { accent } = useWorld();
  const style = [layout.glass, layout.row, styles.row];
  const content = (
    <>
      {icon && <Icon name={icon} size={24} color={color ?? accent} />}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        {children}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md },
});
