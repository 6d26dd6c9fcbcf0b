import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { selectRunningExam } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Deferred } from '../common/Deferred';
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

function ResumeExam(): ReactElement | null {
  const navigation = useAppNavigation();
  const runs = useAppSelector(state => selectRunningExam(state) !== undefined);
  return runs ? (
    <Button
      icon="timer-outline"
      title={t('exam.resume')}
      onPress={() => navigation.navigate('Exam')}
    />
  ) : null;
}

export function HomeScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const course = useActiveCourse();
  if (!course) {
    return null;
  }
  return (
    <Screen inTabs motifs>
      <HomeHeader title={course.title} />
      <Dock
        controls={
          <>
            <ResumeExam />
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
        <Deferred key={course.id}>
          <Path course={course} />
        </Deferred>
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
