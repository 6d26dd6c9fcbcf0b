import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { plusDays } from '../../rules/days';
import { selectToday } from '../../store/selectors';
import { AppText } from './AppText';
import { shortDate, spoken } from './format';
import { layout } from './layout';

interface DayChartProps {
  title: string;
  /** The first bar's day, counted from today. */
  from: number;
  values: number[];
  /** Prints every bar's value, not only the tallest one's. */
  numbered?: boolean;
}

const TALLEST = 72;
const SHORTEST = 3;

/** A bar for each of a run of days, with today's in amber. */
export function DayChart({
  title,
  from,
  values,
  numbered,
}: DayChartProps): ReactElement {
  const { accent } = useWorld();
  const today = useAppSelector(selectToday);
  const most = Math.max(1, ...values);
  const nameOf = (at: number): string =>
    from + at === 0
      ? t('notebook.today')
      : shortDate(plusDays(today, from + at));
  const ticks = [0, Math.floor(values.length / 2), values.length - 1];

  return (
    <View
      accessible
      role="img"
      aria-label={spoken(
        title,
        ...values.map((value, at) => value > 0 && `${nameOf(at)}: ${value}`),
      )}
      style={layout.glass}
    >
      <View style={styles.bars}>
        {values.map((value, at) => {
          const color = from + at === 0 ? colors.reward : accent;
          const bar = {
            height: SHORTEST + (value / most) * TALLEST,
            backgroundColor: value > 0 ? color : colors.glassLine,
          };
          return (
            <View key={at} style={[styles.bar, bar]}>
              {value > 0 && (numbered || at === values.lastIndexOf(most)) && (
                <AppText allowFontScaling={false} style={styles.value}>
                  {value}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <View style={styles.ticks}>
        {ticks.map(at => (
          <AppText key={at} variant="caption">
            {nameOf(at)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: TALLEST + 22,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: 3, alignItems: 'center' },
  value: {
    position: 'absolute',
    top: -17,
    width: 40,
    textAlign: 'center',
    fontFamily: fonts.displayMedium,
    fontSize: 12,
  },
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
});
