import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACHIEVEMENTS } from '../../config/achievements';
import { colors, space } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { spoken } from '../common/format';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Section } from '../common/Section';

const BADGE_WIDTH = 92;

export function Achievements(): ReactElement {
  const unlocks = useAppSelector(state => state.records.achievementUnlock);
  const flexBasis = BADGE_WIDTH * useWindowDimensions().fontScale;
  const part = ACHIEVEMENTS.filter(it => unlocks[it.id]).length;
  return (
    <Section
      title={t('profile.achievements')}
      hint={t('common.outOf', { part, whole: ACHIEVEMENTS.length })}
    >
      <View style={layout.wrap}>
        {ACHIEVEMENTS.map(({ id, icon }) => {
          const title = t(`achievements.${id}.title`);
          const goal = t(`achievements.${id}.goal`);
          return (
            <View
              key={id}
              accessible
              role="group"
              aria-label={spoken(
                title,
                goal,
                t(unlocks[id] ? 'profile.earned' : 'profile.notEarned'),
              )}
              style={[layout.glass, styles.badge, { flexBasis }]}
            >
              <View
                style={[
                  layout.center,
                  styles.medal,
                  unlocks[id] && styles.earned,
                ]}
              >
                <Icon
                  name={icon}
                  size={24}
                  color={unlocks[id] ? colors.ink : colors.faint}
                />
              </View>
              <AppText centered variant="label">
                {title}
              </AppText>
              <AppText centered variant="caption" style={styles.goal}>
                {goal}
              </AppText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
  medal: {
    width: 44,
    height: 44,
    borderRadius: 22,
    marginBottom: 2,
    backgroundColor: colors.shade,
  },
  earned: { backgroundColor: colors.reward },
  goal: { fontSize: 12 },
});
