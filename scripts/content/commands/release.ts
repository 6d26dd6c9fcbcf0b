import path from 'node:path';
import type { Fault } from '../faults';
import { publishCourse } from '../publish';
import { named, runCommand } from './run';

await runCommand(async names => {
  const refused: Fault[] = [];
  for (const { dir } of named(names)) {
    const faults = await publishCourse(dir);
    refused.push(...faults);
    if (faults.length === 0) {
      console.log(`${path.basename(dir)} is published.`);
    }
  }
  return refused;
});
