import { writeLicenses } from '../../licenses';
import { writePage } from '../../typeset/buildPage';
import { buildContent } from '../build';
import { BUILT_DIR, CONTENT_DIR } from '../paths';
import { runCommand } from './run';

await runCommand(async () => {
  const [built] = await Promise.all([
    buildContent(CONTENT_DIR, BUILT_DIR),
    writePage(),
  ]);
  writeLicenses();
  console.log(`Content is up to date (courses rebuilt: ${built.length}).`);
});
