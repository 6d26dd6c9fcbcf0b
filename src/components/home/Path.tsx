import { Fragment, memo, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { coursePath } from '../../rules/path';
import { selectUnlocked } from '../../store/selectors';
import type { CourseOutline } from '../../types/content';
import { Entrance } from '../common/Entrance';
import { layout } from '../common/layout';
import { Unit } from './Unit';

interface PathProps {
  course: CourseOutline;
}

/** A course's units, scrolled to the one that holds the current lesson. */
export const Path = memo(function CoursePath({
  course,
}: PathProps): ReactElement {
  const page = useRef<ScrollView>(null);
  const progress = useAppSelector(state => state.records.lessonProgress);
  const units = coursePath(course, progress, useAppSelector(selectUnlocked));
  const current = Math.max(
    0,
    units.findIndex(unit => unit.lessons.some(it => it.current)),
  );
  const scrollHere = ({ nativeEvent }: LayoutChangeEvent): void =>
    page.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  return (
    <ScrollView ref={page} contentContainerStyle={layout.page}>
      {units.map((unit, index) => (
        <Fragment key={unit.id}>
          {index === current && index > 0 && <View onLayout={scrollHere} />}
          <Entrance turn={Math.abs(index - current)}>
            <Unit unit={unit} index={index} />
          </Entrance>
        </Fragment>
      ))}
    </ScrollView>
  );
});
