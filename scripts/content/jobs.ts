import { compileOrThrow } from './compile/course';
import { contentOf, type CourseSummary, summaryOf } from './compile/output';
import type { Fault } from './faults';
import { partsOf } from './parts';
import type { Target } from './paths';
import { countCourse, type Counts } from './stats';

export async function build(target: Target): Promise<{
  json: string;
  parts: Record<string, string>;
  summary: CourseSummary;
}> {
  const course = await compileOrThrow(target);
  const content = contentOf(course);
  return {
    json: JSON.stringify(content),
    parts: partsOf(content),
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
