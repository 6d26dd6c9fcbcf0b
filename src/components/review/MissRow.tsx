import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { plusDays } from '../../rules/days';
import { problemIdOf } from '../../rules/ids';
import { daysUntilDue, reviewsToRetire } from '../../rules/review';
import { selectToday } from '../../store/selectors';
import type { ReviewItem } from '../../types/records';
import { AppText } from '../common/AppText';
import { shortDate, spoken } from '../common/format';
import { layout } from '../common/layout';
import { Row } from '../common/Row';
import { scheduleText } from './SchedulePill';

interface MissRowProps {
  item: ReviewItem;
  title: string;
}

export const MissRow = memo(function OpenMiss({
  item,
  title,
}: MissRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { questionId, reps } = item;
  const area = useServices().catalogue.area(questionId)?.title;
  const today = useAppSelector(selectToday);
  const answer = useAppSelector(
    state => state.records.miss[problemIdOf(questionId)]?.answer ?? null,
  );
  const days = daysUntilDue(item, today);
  const due = `${scheduleText(days)} · ${shortDate(plusDays(today, days))}`;
  const left = reviewsToRetire(item);
  const toGo = t('notebook.toGo', { count: left });

  return (
    <Row
      title={title}
      detail={area}
      label={spoken(title, area, due, toGo)}
      onPress={() => navigation.navigate('Solution', { questionId, answer })}
    >
      <AppText
        variant="label"
        color={days > 0 ? colors.text : colors.reward}
        style={styles.due}
      >
        {due}
      </AppText>
      <View style={[layout.row, layout.wrap, styles.way]}>
        {Array.from({ length: reps + left }, (_, at) => (
          <View key={at} style={[styles.pip, at < reps && styles.passed]} />
        ))}
        <AppText variant="caption" style={layout.shrink}>
          {' '}
          {toGo}
        </AppText>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  due: { marginTop: space.xs },
  way: { gap: 3 },
  pip: {
    width: 12,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.glassLine,
  },
  passed: { backgroundColor: colors.right },
});
