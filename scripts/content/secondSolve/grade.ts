import fs from 'node:fs';
import { gradeAnswer } from '../../../src/rules/answers';
import type { CompiledArea } from '../compile/types';
import type { Fault } from '../faults';
import {
  answersFile,
  labelOf,
  type Marks,
  readMarks,
  unsolvedQuestions,
  writeMarks,
} from './marks';
import { printKey, readAnswer } from './paper';

const ANSWER_LINE = /^\s*([\w.-]+)\s*:([^#]*)(?:#(.*))?$/;

/**
 * Marks the answers that have no mark yet, with the app's own checker. A mark
 * is never changed, so the record keeps the first pass.
 */
export function gradeArea(area: CompiledArea): {
  marks: Marks;
  faults: Fault[];
} {
  const file = answersFile(area);
  const marks = readMarks(area);
  if (!fs.existsSync(file)) {
    return { marks, faults: [{ file, cause: 'no answers yet' }] };
  }
  const lines = fs
    .readFileSync(file, 'utf8')
    .split(/\r\n?|\n/)
    .map(line => ANSWER_LINE.exec(line));
  const faults: Fault[] = [];
  for (const question of unsolvedQuestions(area)) {
    const label = labelOf(question);
    const line = lines.find(it => it?.[1] === label);
    const written = line?.[2].trim() ?? '';
    const doubt = line?.[3]?.trim();
    const grade = gradeAnswer(question, readAnswer(question, written));
    if (grade === 'unreadable' && written !== '?') {
      const cause = line ? `cannot read "${written}"` : 'has no answer';
      faults.push({ file, subject: label, cause });
    } else if (grade === 'correct') {
      marks.agreed.push(label);
      if (doubt) {
        marks.flagged.push({ question: label, finding: doubt, resolution: '' });
      }
    } else {
      const finding = `Answered ${written}; the key was ${printKey(
        question,
      )}. ${doubt ?? ''}`;
      marks.disagreed.push({
        question: label,
        finding: finding.trim(),
        resolution: '',
      });
    }
  }
  writeMarks(area, marks);
  return { marks, faults };
}
