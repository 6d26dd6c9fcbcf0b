import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

interface QuestionGridProps {
  cells: { answered: boolean; flagged: boolean }[];
  current: number;
  onPick(at: number): void;
}

/** Five cells make a row, on a phone. */
const HEIGHT_PER_CELL = 10;

export function QuestionGrid({
  cells,
  current,
  onPick,
}: QuestionGridProps): ReactElement {
  const { accent } = useWorld();
  // The sheet opens at about its full height, and its cells follow.
  const shown = useDeferredValue(cells, []);
  return (
    <View
      style={[
        layout.wrap,
        layout.center,
        shown.length === 0 && { height: cells.length * HEIGHT_PER_CELL },
      ]}
    >
      {shown.map(({ answered, flagged }, at) => (
        <Touchable
          key={at}
          label={spoken(
            t('exam.cell', { number: at + 1 }),
            t(answered ? 'exam.answered' : 'exam.blank'),
            flagged && t('exam.flagged'),
          )}
          onPress={() => onPick(at)}
          style={[
            layout.center,
            styles.cell,
            answered && { backgroundColor: accent, borderColor: accent },
            at === current && styles.current,
          ]}
        >
          <AppText variant="label" color={answered ? colors.ink : colors.text}>
            {at + 1}
          </AppText>
          {flagged && (
            <View style={styles.flag}>
              <Icon name="flag" size={13} color={colors.ink} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 48,
    paddingHorizontal: 4,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.line,
  },
  current: { borderColor: colors.text },
  flag: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 2,
    borderRadius: 9,
    backgroundColor: colors.reward,
  },
});
