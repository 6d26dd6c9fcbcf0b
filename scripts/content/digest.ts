import { createHash } from 'node:crypto';

export function digest(...parts: (string | Buffer)[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 12);
}

/** A whole number that depends only on the text. */
export function seedOf(text: string): number {
  return parseInt(digest(text).slice(0, 7), 16);
}
