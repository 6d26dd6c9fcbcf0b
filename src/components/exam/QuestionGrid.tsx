import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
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

/** A phone shows about this many. The rest of a long exam follow a moment later. */
const FIRST_CELLS = 30;

export function QuestionGrid({
  cells,
  current,
  onPick,
}: QuestionGridProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useWorld();
  const shown = useDeferredValue(cells.length, FIRST_CELLS);
  return (
    <View style={[layout.wrap, layout.center]}>
      {cells.slice(0, shown).map(({ answered, flagged }, at) => (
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
