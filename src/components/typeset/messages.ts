import type { Figures } from '../../types/content';

/** One stretch of markdown and TeX, and how the page frames it. */
export interface Block {
  kind: 'text' | 'step' | 'mistake' | 'takeaway' | 'note';
  /** Inline markdown. A step's number is added by the page. */
  title?: string;
  text: string;
}

export interface TypesetRequest {
  id: string;
  blocks: Block[];
  figures?: Figures;
  fontScale: number;
  accent: string;
}

export interface BlockLayout {
  top: number;
  height: number;
  /** The block in words, for screen readers. */
  speech: string;
}

export type PageMessage =
  | { type: 'ready' }
  | { type: 'laidOut'; id: string; height: number; blocks: BlockLayout[] };
