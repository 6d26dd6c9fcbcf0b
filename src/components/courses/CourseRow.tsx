import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CourseMatch } from '../../catalogue/search';
import { colors, worlds } from '../../config/theme';
import { useAcknowledged } from '../../hooks/useAcknowledged';
import { useActiveCourse } from '../../hooks/useActiveCourse';
import { useOpenCourse } from '../../hooks/useOpenCourse';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { isEntitled } from '../../rules/access';
import { courseProgress } from '../../rules/lessons';
import { selectUnlocked } from '../../store/selectors';
import type { Field } from '../../types/content';
import { AppText } from '../common/AppText';
import { percentOf, spoken } from '../common/format';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

const FIELD_ICONS: Record<Field, IconName> = {
  maths: 'function-variant',
  science: 'atom',
  engineering: 'cog',
  computing: 'code-braces',
  other: 'lightbulb-on',
};

export const CourseRow = memo(function ListedCourse({
  course,
  areaTitle,
}: CourseMatch): ReactElement {
  const navigation = useAppNavigation();
  const open = useOpenCourse();
  const [opening, choose] = useAcknowledged(() => open(course.id));
  const active = useActiveCourse() === course || opening;
  const locked = !isEntitled(
    course,
    course.areas.map(it => it.id),
    useAppSelector(selectUnlocked),
  );
  const value = percentOf(
    useAppSelector(state =>
      courseProgress(course, state.records.lessonProgress),
    ),
  );
  const tag =
    (active && t('courses.current')) || (course.isFree && t('courses.free'));
  const detail =
    areaTitle ??
    [tag, t('courses.units', { count: course.areas.length })]
      .filter(Boolean)
      .join(' · ');

  return (
    <Row
      title={course.title}
      detail={detail}
      label={spoken(
        course.title,
        detail,
        locked && t('common.locked'),
        t('courses.complete', { value }),
      )}
      icon={active ? 'check-circle' : FIELD_ICONS[course.field]}
      color={worlds[course.field].accent}
      onPress={() =>
        locked
          ? navigation.navigate('Unlock', { courseId: course.id })
          : choose()
      }
      trailing={
        <View style={styles.state}>
          {locked && <Icon name="lock" size={18} color={colors.reward} />}
          <AppText variant="label" color={colors.muted}>
            {t('common.percent', { value })}
          </AppText>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  state: { alignItems: 'center', minWidth: 32 },
});
