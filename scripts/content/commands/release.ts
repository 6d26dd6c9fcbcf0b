import fs from 'node:fs';
import { checkCourse } from '../checks';
import { idsOf } from '../compile/output';
import type { Fault } from '../faults';
import { addReleased } from '../released';
import { named, runCommand } from './run';

await runCommand(async names => {
  const refused: Fault[] = [];
  for (const { dir } of named(names)) {
    const { course, faults } = await checkCourse(
      { dir },
      { releasing: true, java: true },
    );
    refused.push(...faults);
    if (course && faults.length === 0) {
      addReleased(dir, idsOf(course));
      const settings = fs.readFileSync(course.place.file, 'utf8');
      fs.writeFileSync(
        course.place.file,
        settings.replace(/^draft:.*\s*/m, ''),
      );
      console.log(`${course.id} is published.`);
    }
  }
  return refused;
});
