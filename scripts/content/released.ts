import fs from 'node:fs';
import path from 'node:path';
import { readText } from './readText';

/** What learners' records may already refer to. */
export interface Released {
  /** Lesson and question ids. */
  ids: string[];
  /** Each form's questions. */
  forms: Record<string, string[]>;
}

export const releasedFile = (dir: string): string =>
  path.join(dir, 'released.json');

export function readReleased(dir: string): Released {
  return fs.existsSync(releasedFile(dir))
    ? JSON.parse(readText(releasedFile(dir)))
    : { ids: [], forms: {} };
}

export function addReleased(dir: string, added: Released): void {
  const before = readReleased(dir);
  const after: Released = {
    ids: [...new Set([...before.ids, ...added.ids])],
    forms: { ...before.forms, ...added.forms },
  };
  fs.writeFileSync(releasedFile(dir), `${JSON.stringify(after, null, 1)}\n`);
}
