import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { useWorld } from '../../hooks/useActiveCourse';
import { useStartSession } from '../../hooks/useStartSession';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { courseIdOf } from '../../rules/ids';
import type { PathUnit } from '../../rules/path';
import { startLesson } from '../../store/thunks/sessions';
import { AppText } from '../common/AppText';
import { layout } from '../common/layout';
import { LessonNode } from './LessonNode';

interface UnitProps {
  unit: PathUnit;
  index: number;
}

const SWING = 54;
const DOTS = [0.3, 0.5, 0.7];

export function Unit({ unit, index }: UnitProps): ReactElement {
  const { accent } = useWorld();
  const navigation = useAppNavigation();
  const start = useStartSession();
  const { fontScale } = useWindowDimensions();
  const { lessons } = unit;
  const part = lessons.filter(lesson => lesson.state === 'done').length;
  /** The path swings across and back, and straightens to leave room for large text. */
  const leftAt = (place: number): number =>
    (-Math.cos((place / 2 + index) * Math.PI) * SWING) /
    Math.max(1, fontScale) ** 2;

  return (
    <>
      <View style={[layout.glass, layout.row, styles.header]}>
        <View style={layout.fill}>
          <AppText variant="overline" color={accent}>
            {t('home.unit', { number: index + 1 })}
          </AppText>
          <AppText role="heading" variant="heading">
            {unit.title}
          </AppText>
        </View>
        <AppText variant="label" color={colors.muted}>
          {t('common.outOf', { part, whole: lessons.length })}
        </AppText>
      </View>
      {lessons.map(({ id, ...lesson }, at) => (
        <View key={id} style={styles.stop}>
          {at > 0 &&
            DOTS.map(way => (
              <View
                key={way}
                style={[
                  styles.dot,
                  { left: leftAt(at - 1 + way) },
                  at <= part && { backgroundColor: accent },
                ]}
              />
            ))}
          <View
            style={[
              styles.place,
              { left: leftAt(at), marginHorizontal: Math.abs(leftAt(0)) },
            ]}
          >
            <LessonNode
              {...lesson}
              onPress={() =>
                lesson.state === 'paid'
                  ? navigation.navigate('Unlock', { courseId: courseIdOf(id) })
                  : start(startLesson(id))
              }
            />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.md },
  stop: { alignItems: 'center', gap: 5 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.faint },
  place: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 6,
    marginBottom: space.sm,
  },
});
