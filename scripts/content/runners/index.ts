import { runPython } from './python';
import { runSql } from './sql';

/** Runs a program in isolation and gives what it prints. */
export function runCode(
  language: 'python' | 'sql',
  source: string,
): Promise<string> {
  return language === 'python' ? runPython(source) : runSql(source);
}
