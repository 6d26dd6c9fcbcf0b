import fs from 'node:fs';
import { checkCourse } from './checks';
import { idsOf } from './compile/output';
import type { Fault } from './faults';
import { readText } from './readText';
import { addReleased } from './released';

/** Records a course's ids and removes `draft`, or returns what prevents it. */
export async function publishCourse(dir: string): Promise<Fault[]> {
  const { course, faults } = await checkCourse(
    { dir },
    { releasing: true, java: true },
  );
  if (course && faults.length === 0) {
    addReleased(dir, idsOf(course));
    const settings = readText(course.place.file);
    fs.writeFileSync(course.place.file, settings.replace(/^draft:.*\s*/m, ''));
  }
  return faults;
}
