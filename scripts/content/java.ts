import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { digest } from './digest';
import { ROOT } from './paths';

const TIME_LIMIT_MS = 30_000;
const UNCAUGHT = /^Exception in thread "main" (?:\w+\.)*(\w+)/m;

/**
 * What a Java program prints, then the name of any uncaught exception. Bare
 * statements get a main method. A JVM is slow to start, so output is cached.
 */
export function runJava(source: string): string {
  const dir = path.join(ROOT, 'build/java', digest(source));
  const saved = path.join(dir, 'output.txt');
  if (!fs.existsSync(saved)) {
    const program = source.includes('static void main')
      ? source
      : `class Main { public static void main(String[] args) throws Exception {\n${source}\n} }`;
    fs.mkdirSync(dir, { recursive: true });
    fs.writeFileSync(
      path.join(dir, 'Main.java'),
      `import java.util.*; import java.io.*; ${program}`,
    );
    const { stdout, stderr, status, error } = spawnSync(
      'java',
      ['-XX:TieredStopAtLevel=1', 'Main.java'],
      { cwd: dir, encoding: 'utf8', timeout: TIME_LIMIT_MS },
    );
    const uncaught = UNCAUGHT.exec(stderr)?.[1] ?? '';
    if (error || (status !== 0 && !uncaught)) {
      throw error ?? new Error(stderr);
    }
    fs.writeFileSync(saved, `${stdout.trimEnd()}\n${uncaught}`);
  }
  return fs.readFileSync(saved, 'utf8');
}
