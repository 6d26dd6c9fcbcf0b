import { STUDY_TEXT_SIZE } from '../../config/theme';
import type { Question, TileRun } from '../../types/content';
import { UNITS_PER_EM } from '../typeset/FormulaView';

const LETTER_EMS = 0.52;
const CODE_EMS = 0.55;

/** Longer code may wrap at its spaces. */
const LONGEST_CODE = 18;

function widthsOf(run: TileRun): number[] {
  if ('math' in run) {
    return [run.math.width / UNITS_PER_EM];
  }
  const words =
    'code' in run ? [run.code.slice(0, LONGEST_CODE)] : run.text.split(' ');
  return words.map(
    word => word.length * ('code' in run ? CODE_EMS : LETTER_EMS),
  );
}

/** About how many dp the widest thing that should not wrap in these tiles is. */
export function widestWord(question: Question, texts: string[]): number {
  const runs = texts.flatMap(
    text => question.tiles?.[text]?.runs ?? [{ text }],
  );
  return Math.max(...runs.flatMap(widthsOf)) * STUDY_TEXT_SIZE;
}
