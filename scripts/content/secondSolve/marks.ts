import fs from 'node:fs';
import path from 'node:path';
import { stringify } from 'yaml';
import { z } from 'zod';
import type { Question } from '../../../src/types/content';
import { problemsIn, questionsOf } from '../compile/contents';
import type { CompiledArea, CompiledCourse } from '../compile/types';
import { seedOf } from '../digest';
import { describeFault, type Fault, faultsAt } from '../faults';
import { readYaml } from '../readYaml';

const finding = z.strictObject({
  question: z.string(),
  finding: z.string(),
  resolution: z.string(),
});

const marksSchema = z.strictObject({
  agreed: z.array(z.string()),
  disagreed: z.array(finding),
  /** Doubts about questions whose key the solver agreed with. */
  flagged: z.array(finding),
});

/** How an area's first-pass answers were marked when they were first graded. */
export type Marks = z.infer<typeof marksSchema>;

function fileFor(area: CompiledArea, ending: string): string {
  const dir = path.join(path.dirname(area.place.file), 'second-solve');
  return path.join(dir, `${area.entry.id}.${ending}`);
}

export const answersFile = (area: CompiledArea): string =>
  fileFor(area, 'answers.txt');

const marksFile = (area: CompiledArea): string => fileFor(area, 'marks.yml');

/** A question's name within its area: `<problem>.<row>`. */
export const labelOf = (question: Question): string =>
  question.id.slice(question.areaId.length + 1);

export function readMarks(area: CompiledArea): Marks {
  if (!fs.existsSync(marksFile(area))) {
    return { agreed: [], disagreed: [], flagged: [] };
  }
  const { data, faults } = readYaml(marksFile(area), marksSchema);
  if (!data) {
    throw new Error(faults.map(describeFault).join('\n'));
  }
  return data;
}

export function writeMarks(area: CompiledArea, marks: Marks): void {
  fs.writeFileSync(marksFile(area), stringify(marks, { singleQuote: true }));
}

/**
 * What still needs a second solve: one variant of each problem, and every row
 * of one whose rows are separate cases or whose key no second route confirms.
 */
export function unsolvedQuestions(area: CompiledArea): Question[] {
  const { agreed, disagreed } = readMarks(area);
  const marked = new Set([...agreed, ...disagreed.map(it => it.question)]);
  return problemsIn([area]).flatMap(problem => {
    const all = questionsOf([problem]);
    const open = all.filter(question => !marked.has(labelOf(question)));
    if (problem.source.choice?.pick || problem.source.unverified) {
      return open;
    }
    return open.length < all.length ? [] : all[seedOf(problem.id) % all.length];
  });
}

export function checkSecondSolve(course: CompiledCourse): Fault[] {
  return course.areas.flatMap(area => {
    const { disagreed, flagged } = readMarks(area);
    const unsolved = unsolvedQuestions(area).length;
    return faultsAt({ file: marksFile(area) }, [
      unsolved > 0 && `${unsolved} questions have had no second solve`,
      ...[...disagreed, ...flagged].map(
        it => !it.resolution.trim() && `${it.question} has no resolution`,
      ),
    ]);
  });
}
