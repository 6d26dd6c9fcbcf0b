import path from 'node:path';
import { runJobs } from '../pool';
import { statsTable } from '../stats';
import { namedOrAll, runCommand } from './run';

await runCommand(async names => {
  const targets = namedOrAll(names);
  const reports = await runJobs('check', targets);
  console.log(
    statsTable(
      reports.map((it, at) => [path.basename(targets[at].dir), it.counts]),
    ),
  );
  return reports.flatMap(report => report.faults);
});
