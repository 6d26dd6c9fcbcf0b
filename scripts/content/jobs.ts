import { compileOrThrow } from './compile/course';
import { contentOf, type CourseSummary, summaryOf } from './compile/output';
import type { Fault } from './faults';
import type { Target } from './paths';
import { countCourse, type Counts } from './stats';

export async function build(
  target: Target,
): Promise<{ json: string; summary: CourseSummary }> {
  const course = await compileOrThrow(target);
  return {
    json: JSON.stringify(contentOf(course)),
    summary: summaryOf(course),
  };
}

export async function check(
  target: Target & { java?: boolean },
): Promise<{ faults: Fault[]; counts: Counts }> {
  // The checks' libraries are slow to load, and a build has no use for them.
  const { checkCourse } = await import('./checks');
  const { course, faults, lines } = await checkCourse(target, target);
  return { faults, counts: course ? countCourse(course, lines) : {} };
}
