import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { selectRunningExam } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dock } from '../common/Dock';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';
import { Screen } from '../common/Screen';
import { Touchable } from '../common/Touchable';
import { ReviewButton } from '../review/ReviewButton';
import { HomeHeader } from './HomeHeader';
import { Path } from './Path';

interface ShortcutProps {
  icon: IconName;
  title: string;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, title, ...control }: ShortcutProps): ReactElement {
  return (
    <Touchable {...control} style={[layout.center, styles.shortcut]}>
      <Icon name={icon} />
      <AppText variant="label" style={styles.shortcutTitle}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function HomeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const course = useActiveCourse();
  const examRuns = useAppSelector(
    state => selectRunningExam(state) !== undefined,
  );
  if (!course) {
    return null;
  }
  return (
    <Screen inTabs motifs>
      <HomeHeader title={course.title} />
      <Dock
        controls={
          <>
            {examRuns && (
              <Button
                icon="timer-outline"
                title={t('exam.resume')}
                onPress={() => navigation.navigate('Exam')}
              />
            )}
            <View style={layout.wrap}>
              <ReviewButton />
              <Shortcut
                icon="notebook"
                title={t('home.notebook')}
                label={t('notebook.title')}
                onPress={() => navigation.navigate('Notebook')}
              />
              {course.hasMockExams && (
                <Shortcut
                  icon="timer-outline"
                  title={t('home.exams')}
                  label={t('exam.title')}
                  onPress={() =>
                    navigation.navigate('Exams', { courseId: course.id })
                  }
                />
              )}
            </View>
          </>
        }
      >
        <Path key={course.id} course={course} />
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minWidth: 56,
    padding: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.md,
    backgroundColor: colors.glass,
  },
  shortcutTitle: { fontSize: 12 },
});
