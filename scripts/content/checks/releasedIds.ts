import { idsOf } from '../compile/output';
import type { CompiledCourse } from '../compile/types';
import { type Fault, faultsAt } from '../faults';
import { readReleased, type Released, releasedFile } from '../released';

function everyId({ ids, forms }: Released): string[] {
  return [...ids, ...Object.keys(forms)];
}

export function checkNothingLost(course: CompiledCourse): Fault[] {
  const built = idsOf(course);
  const present = new Set(everyId(built));
  const released = readReleased(course.dir);
  const isWithdrawn = (id: string): boolean =>
    course.source.withdrawn.some(it => `${id}.`.startsWith(`${it}.`));
  return faultsAt({ file: releasedFile(course.dir) }, [
    ...everyId(released)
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
  const recorded = new Set(everyId(readReleased(course.dir)));
  const fresh = everyId(idsOf(course)).filter(id => !recorded.has(id));
  return faultsAt({ file: releasedFile(course.dir) }, [
    fresh.length > 0 &&
      `${fresh.length} ids are not recorded yet; run npm run content:release ${course.id}`,
  ]);
}
