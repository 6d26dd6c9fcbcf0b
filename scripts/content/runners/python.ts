import { readFile } from 'node:fs/promises';

type Harness = (source: string, stepLimit: number) => string | undefined;

const STEP_LIMIT = 5_000_000;

let harness: Promise<Harness> | undefined;

async function loadHarness(): Promise<Harness> {
  const { loadPyodide } = await import('pyodide');
  // A fixed hash seed keeps the order of sets, and so each check, repeatable.
  const pyodide = await loadPyodide({ env: { PYTHONHASHSEED: '0' } });
  pyodide.runPython(
    await readFile(new URL('harness.py', import.meta.url), 'utf8'),
  );
  return pyodide.globals.get('run');
}

/** Gives stdout, then the class name of an uncaught exception as a last line. */
export async function runPython(source: string): Promise<string> {
  harness ??= loadHarness();
  const output = (await harness)(source, STEP_LIMIT);
  if (output === undefined) {
    throw new Error(
      `the Python program was stopped after ${STEP_LIMIT} steps: look for an endless loop`,
    );
  }
  return output;
}
