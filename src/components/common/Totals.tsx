import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { AppText } from './AppText';
import { layout } from './layout';

interface TotalsProps {
  items: { label: string; value: string; color?: string }[];
}

/** A row of headline numbers. */
export function Totals({ items }: TotalsProps): ReactElement {
  return (
    <View style={layout.wrap}>
      {items.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[layout.glass, styles.total]}
        >
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
});
