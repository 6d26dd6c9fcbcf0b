import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACHIEVEMENTS } from '../../config/achievements';
import { colors } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { accuracyOf, starsFor } from '../../rules/lessons';
import { STREAK_XP } from '../../rules/rewards';
import { selectTodayLog } from '../../store/selectors';
import type { Session } from '../../types/records';
import { AppText } from '../common/AppText';
import { Entrance } from '../common/Entrance';
import { percentOf } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Row } from '../common/Row';
import { Stars } from '../common/Stars';
import { Totals } from '../common/Totals';

interface ResultCardProps {
  session: Session;
}

export function ResultCard({ session }: ResultCardProps): ReactElement {
  const { accent } = useWorld();
  const streak = useAppSelector(state => state.records.streak.current);
  const { counted } = useAppSelector(selectTodayLog);
  const { lessonId, results, streakGained } = session;
  const accuracy = accuracyOf(results);
  const misses = results.filter(result => !result.correct).length;
  const unchanged = counted
    ? t('results.streakKept')
    : t('results.streakPending', { xp: STREAK_XP });

  return (
    <View style={[layout.sheet, { borderColor: accent }]}>
      <Entrance>
        <View style={layout.center}>
          {lessonId ? (
            <Stars count={starsFor(accuracy)} size={60} />
          ) : (
            <Icon name="autorenew" size={56} color={accent} />
          )}
          <AppText centered role="heading" variant="title">
            {t(lessonId ? 'results.lesson' : 'results.review')}
          </AppText>
        </View>
      </Entrance>
      <Entrance turn={1}>
        <Totals
          items={[
            {
              label: t('results.xp'),
              value: `+${session.xp}`,
              color: colors.reward,
            },
            {
              label: t('results.accuracy'),
              value: t('common.percent', { value: percentOf(accuracy) }),
            },
            {
              label: t('results.gems'),
              value: `+${session.gems}`,
              color: colors.gem,
            },
          ]}
        />
      </Entrance>
      <Entrance turn={2}>
        <View style={layout.list}>
          <Row
            icon="fire"
            color={colors.flame}
            title={t('home.streak', { count: streak })}
            detail={
              streakGained > 0 && streak > 0
                ? t('results.streakUp', { before: streak - streakGained })
                : unchanged
            }
          />
          {lessonId !== null && misses > 0 && (
            <Row
              icon="autorenew"
              title={t('results.misses', { count: misses })}
            />
          )}
          {ACHIEVEMENTS.filter(it =>
            session.achievementIds.includes(it.id),
          ).map(({ id, icon }) => (
            <Row
              key={id}
              icon={icon}
              color={colors.reward}
              title={t('results.unlocked', {
                title: t(`achievements.${id}.title`),
              })}
              detail={t(`achievements.${id}.goal`)}
            />
          ))}
        </View>
      </Entrance>
    </View>
  );
}
