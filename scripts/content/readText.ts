import fs from 'node:fs';

/** Unlike `readFileSync`, a decoder drops the BOM that some editors save. */
export const readText = (file: string): string =>
  new TextDecoder().decode(fs.readFileSync(file));
