import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACHIEVEMENTS } from '../../config/achievements';
import { colors, radius, space } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { announcementShown } from '../../store/statusSlice';
import { AppText, Pinned } from '../common/AppText';
import { Entrance } from '../common/Entrance';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

const SHOWN_MS = 2500;

export function AchievementToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const achievement = useAppSelector(({ status }) =>
    ACHIEVEMENTS.find(
      it => !status.saveFailed && it.id === status.announcements[0],
    ),
  );

  useEffect(() => {
    if (achievement) {
      const timer = setTimeout(() => dispatch(announcementShown()), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [achievement, dispatch]);

  if (!achievement) {
    return null;
  }
  return (
    <View style={[styles.place, { top: top + space.xs }]}>
      <Entrance key={achievement.id}>
        <View role="status" style={[layout.row, styles.toast]}>
          <Icon name={achievement.icon} size={28} color={colors.ink} />
          <Pinned value={true}>
            <View>
              <AppText variant="overline" color={colors.ink}>
                {t('shell.achievement')}
              </AppText>
              <AppText variant="heading" color={colors.ink}>
                {t(`achievements.${achievement.id}.title`)}
              </AppText>
            </View>
          </Pinned>
        </View>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.reward,
  },
});
