import type { Figures } from '../../types/content';
import type { AnswerInputProps } from '../answers/types';
import type { VerdictProps } from '../solution/Verdict';
import type { Block } from '../typeset/messages';

/** What the stage shows: a text, and under it an answer to give or a solution. */
export interface Scene {
  id: string;
  caption: string;
  blocks: Block[];
  figures?: Figures;
  input?: AnswerInputProps & { onEnter?(): void };
  solution?: VerdictProps & { openedSteps: number };
}
