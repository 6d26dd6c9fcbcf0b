import fs from 'node:fs';
import path from 'node:path';
import lock from '../package-lock.json';
import { ROOT } from './content/paths';

const ASSET_LICENSES = path.join(ROOT, 'assets/licenses');

const read = (...parts: string[]): string =>
  fs.readFileSync(path.join(...parts), 'utf8').trim();

/** Writes the notices that About shows: our fonts and art, then every runtime package. */
export function writeLicenses(): void {
  const texts = new Map(
    fs
      .readdirSync(ASSET_LICENSES)
      .map(file => [path.parse(file).name, read(ASSET_LICENSES, file)]),
  );
  for (const [location, entry] of Object.entries(lock.packages)) {
    if (
      location &&
      !['dev', 'devOptional', 'optional'].some(flag => flag in entry)
    ) {
      const dir = path.join(ROOT, location);
      const file = fs.readdirSync(dir).find(name => /^licen[cs]e/i.test(name));
      const named = 'license' in entry ? entry.license : '';
      texts.set(
        location.replace(/^.*node_modules\//, ''),
        file ? read(dir, file) : named,
      );
    }
  }
  const licenses = [...texts].map(([name, text]) => ({ name, text }));
  fs.writeFileSync(
    path.join(ROOT, 'assets/licenses.json'),
    JSON.stringify({ licenses }),
  );
}
