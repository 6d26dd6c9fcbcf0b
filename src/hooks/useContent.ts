import { useCallback } from 'react';
import { areaIdOf } from '../rules/ids';
import type { AreaContent, Question } from '../types/content';
import { type Loaded, useLoaded } from './useLoaded';
import { useServices } from './useServices';

/** The text of the area that an id belongs to. */
export function useAreaContent(id: string): Loaded<AreaContent> {
  const { catalogue } = useServices();
  const areaId = areaIdOf(id);
  return useLoaded(
    useCallback(() => catalogue.content(areaId), [catalogue, areaId]),
  );
}

export function useQuestions(ids: string[]): Loaded<Question[]> {
  const { catalogue } = useServices();
  const list = ids.join(' ');
  return useLoaded(
    useCallback(() => catalogue.questions(list.split(' ')), [catalogue, list]),
  );
}
