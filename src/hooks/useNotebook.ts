import { useMemo, useState } from 'react';
import { areaIdOf, courseIdOf } from '../rules/ids';
import { soonestFirst } from '../rules/review';
import { selectReviewItems, selectToday } from '../store/selectors';
import type { AreaOutline, CourseOutline } from '../types/content';
import type { ReviewItem } from '../types/records';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

interface Notebook {
  /** The open misses within the scope, soonest due first. */
  items: ReviewItem[];
  /** The courses, and the chosen course's areas, that have an open miss. */
  courses: CourseOutline[];
  areas: AreaOutline[];
  /** A course's id, an area's id, or empty for everything. */
  scope: string;
  setScope(scope: string): void;
}

export function useNotebook(): Notebook {
  const { catalogue } = useServices();
  const today = useAppSelector(selectToday);
  const all = useAppSelector(state => selectReviewItems(state, catalogue));
  const [wanted, setScope] = useState('');

  const { sorted, scopes } = useMemo(() => {
    const areaIds = [...new Set(all.map(item => areaIdOf(item.questionId)))];
    return {
      scopes: new Set([...areaIds, ...areaIds.map(courseIdOf)]),
      sorted: soonestFirst(all, today),
    };
  }, [all, today]);

  const scope = scopes.has(wanted) ? wanted : '';
  const hasMisses = ({ id }: { id: string }): boolean => scopes.has(id);
  return {
    items: scope
      ? sorted.filter(item => item.questionId.startsWith(`${scope}.`))
      : sorted,
    courses: catalogue.courses.filter(hasMisses),
    areas: catalogue.course(scope)?.areas.filter(hasMisses) ?? [],
    scope,
    setScope,
  };
}
