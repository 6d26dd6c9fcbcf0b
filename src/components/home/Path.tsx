import {
  Fragment,
  memo,
  type ReactElement,
  useDeferredValue,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { coursePath } from '../../rules/path';
import { selectUnlocked } from '../../store/selectors';
import type { CourseOutline } from '../../types/content';
import { layout } from '../common/layout';
import { Unit } from './Unit';

interface PathProps {
  course: CourseOutline;
}

/** Opens at the current unit, which is drawn first so that Home appears at once. */
export const Path = memo(function CoursePath({
  course,
}: PathProps): ReactElement {
  const page = useRef<ScrollView>(null);
  const progress = useAppSelector(state => state.records.lessonProgress);
  const units = coursePath(course, progress, useAppSelector(selectUnlocked));
  const current =
    units.find(unit => unit.lessons.some(it => it.current)) ?? units[0];
  const whole = useDeferredValue(true, false);
  return (
    <ScrollView ref={page} contentContainerStyle={layout.page}>
      {units.map(
        (unit, index) =>
          (whole || unit === current) && (
            <Fragment key={unit.id}>
              {whole && unit === current && index > 0 && (
                <View
                  onLayout={({ nativeEvent }) =>
                    page.current?.scrollTo({
                      y: nativeEvent.layout.y + space.xs,
                      animated: false,
                    })
                  }
                />
              )}
              <Unit unit={unit} index={index} />
            </Fragment>
          ),
      )}
    </ScrollView>
  );
});
