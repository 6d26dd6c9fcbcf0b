import { compileOrThrow } from '../compile/course';
import { panelsFor } from '../pictures/panels';
import { photograph } from '../pictures/photograph';
import { named, runCommand } from './run';

await runCommand(async ids => {
  for (const [at, target] of named(ids).entries()) {
    const { areas } = await compileOrThrow(target);
    const panels = areas.flatMap(area =>
      panelsFor(target.area ? ids[at] : area.id, area),
    );
    const files = await photograph(ids[at], panels);
    console.log(files.join('\n') || `${ids[at]} has nothing to draw.`);
  }
});
