import path from 'node:path';

export interface Place {
  file: string;
  line?: number;
  /** The problem, lesson or card. */
  subject?: string;
}

export interface Fault extends Place {
  cause: string;
}

export function faultsAt(place: Place, causes: (string | false)[]): Fault[] {
  return [...new Set(causes)]
    .filter(cause => cause !== false)
    .map(cause => ({ ...place, cause }));
}

export function describeFault({ file, line, subject, cause }: Fault): string {
  const where = path.relative('.', file) + (line ? `:${line}` : '');
  return [where, subject, cause].filter(Boolean).join(': ');
}

/** An error from a worker process arrives as a plain object. */
export function causeOf(error: unknown): string {
  return String(
    error instanceof Object && 'message' in error ? error.message : error,
  );
}

/** The values that stand more than once. */
export function repeated<T>(values: T[]): T[] {
  return [...new Set(values.filter((it, at) => values.indexOf(it) !== at))];
}
