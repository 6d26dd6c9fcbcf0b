import { type World, worlds } from '../config/theme';
import type { CourseOutline } from '../types/content';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export function useActiveCourse(): CourseOutline | undefined {
  const courseId = useAppSelector(
    state => state.records.activeCourse?.courseId,
  );
  return useServices().catalogue.course(courseId ?? '');
}

/** The colours of the active course's field. */
export function useWorld(): World {
  return worlds[useActiveCourse()?.field ?? 'maths'];
}
