import path from 'node:path';
import { parseArgs } from 'node:util';
import { runJobs } from '../pool';
import { namedOrAll, runCommand } from './run';

await runCommand(async args => {
  const { values, positionals } = parseArgs({
    args,
    options: { java: { type: 'boolean' } },
    allowPositionals: true,
  });
  const targets = namedOrAll(positionals).map(it => ({ ...it, ...values }));
  const reports = await runJobs('check', targets);
  reports.forEach(({ faults, counts: { problems = 0, questions = 0 } }, at) => {
    const { dir, area } = targets[at];
    const name = [path.basename(dir), area].filter(Boolean).join('.');
    console.log(
      `${name}: ${problems} problems, ${questions} questions, ${faults.length} faults`,
    );
  });
  return reports.flatMap(report => report.faults);
});
