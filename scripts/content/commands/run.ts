import { causeOf, describeFault, type Fault } from '../faults';
import { publishedCourses, type Target, targetOf } from '../paths';

/** Runs a command on its arguments, and fails with the faults that it returns. */
export async function runCommand(
  command: (names: string[]) => Promise<Fault[] | void>,
): Promise<void> {
  const messages = await command(process.argv.slice(2)).then(
    faults => (faults ?? []).map(describeFault),
    error => [causeOf(error)],
  );
  new Set(messages).forEach(message => console.error(message));
  process.exitCode = messages.length > 0 ? 1 : 0;
}

export function namedOrAll(names: string[]): Target[] {
  return names.length > 0 ? names.map(targetOf) : publishedCourses();
}

export function named(names: string[]): Target[] {
  if (names.length === 0) {
    throw new Error('Name a course, such as algebra-1.');
  }
  return names.map(targetOf);
}
