import os from 'node:os';
import Tinypool from 'tinypool';
import type * as jobs from './jobs';

type Jobs = typeof jobs;

/** Runs one job for each course, on as many cores as there are. */
export async function runJobs<Name extends keyof Jobs>(
  name: Name,
  inputs: Parameters<Jobs[Name]>[0][],
): Promise<Awaited<ReturnType<Jobs[Name]>>[]> {
  const pool = new Tinypool({
    filename: new URL('./jobs.ts', import.meta.url).href,
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    minThreads: 0,
    maxThreads: os.availableParallelism(),
    idleTimeout: 1000,
  });
  try {
    return await Promise.all(inputs.map(input => pool.run(input, { name })));
  } finally {
    await pool.destroy();
  }
}
