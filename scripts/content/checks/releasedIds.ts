import { idsOf } from '../compile/output';
import type { CompiledCourse } from '../compile/types';
import { type Fault, faultsAt } from '../faults';
import { readReleased, releasedFile } from '../released';

export function checkNothingLost(course: CompiledCourse): Fault[] {
  const built = idsOf(course);
  const present = new Set([...built.ids, ...Object.keys(built.forms)]);
  const released = readReleased(course.dir);
  const isWithdrawn = (id: string): boolean =>
    course.source.withdrawn.some(it => `${id}.`.startsWith(`${it}.`));
  return faultsAt({ file: releasedFile(course.dir) }, [
    ...[...released.ids, ...Object.keys(released.forms)]
      .filter(id => !present.has(id) && !isWithdrawn(id))
      .map(
        id =>
          `${id} was released and has gone; restore it or list it as withdrawn`,
      ),
    ...Object.entries(built.forms).flatMap(([form, questionIds]) =>
      questionIds
        .filter(id => !present.has(id))
        .map(
          id => `${form} holds ${id}, which has gone; put another in its place`,
        ),
    ),
  ]);
}

export function checkAllRecorded(course: CompiledCourse): Fault[] {
  const recorded = new Set(readReleased(course.dir).ids);
  const fresh = idsOf(course).ids.filter(id => !recorded.has(id));
  return faultsAt({ file: releasedFile(course.dir) }, [
    fresh.length > 0 &&
      `${fresh.length} ids are not recorded yet; run npm run content:release ${course.id}`,
  ]);
}
