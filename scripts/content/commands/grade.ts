import { compileOrThrow } from '../compile/course';
import type { Fault } from '../faults';
import { gradeArea } from '../secondSolve/grade';
import { named, runCommand } from './run';

await runCommand(async names => {
  const unmarked: Fault[] = [];
  for (const target of named(names)) {
    for (const area of (await compileOrThrow(target)).areas) {
      const { marks, faults } = gradeArea(area);
      const { agreed, disagreed, flagged } = marks;
      unmarked.push(...faults);
      console.log(
        `${area.id}: ${agreed.length} agreed, ${disagreed.length} disagreed, ${flagged.length} flagged`,
      );
      [...disagreed, ...flagged]
        .filter(it => !it.resolution)
        .forEach(it => console.log(`  ${it.question}: ${it.finding}`));
    }
  }
  return unmarked;
});
