import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { fromRoot, temporaryFolder } from './files';
import { objectsOf } from './xcodeProject';

const WITH_ENVIRONMENT = 'scripts/xcode/with-environment.sh';
const CONTENT_STEP = `npm run content:build in ${fromRoot()}`;

/** Runs Xcode's bundle phase with stand-ins for npm and the bundler. */
function runPhase(
  context: TestContext,
  configuration: string,
  npmStatus: number,
) {
  const phase = objectsOf('PBXShellScriptBuildPhase').find(({ name }) =>
    name?.startsWith('Bundle React Native'),
  );
  assert.ok(phase?.shellScript);

  const folder = temporaryFolder(context);
  const standIn = (path: string, body: string) =>
    writeFileSync(join(folder, path), `#!/bin/sh\n${body}\n`, { mode: 0o755 });
  cpSync(
    fromRoot('node_modules/react-native', WITH_ENVIRONMENT),
    join(folder, WITH_ENVIRONMENT),
  );
  standIn('.xcode.env', `export NODE_BINARY="${folder}/node"`);
  standIn('npm', `echo "step: npm $* in $(pwd -P)"; exit ${npmStatus}`);
  standIn('scripts/react-native-xcode.sh', 'echo "step: bundle"');

  const { status, stdout } = spawnSync('/bin/sh', ['-c', phase.shellScript], {
    cwd: fromRoot('ios'),
    encoding: 'utf8',
    env: {
      PATH: '/usr/bin:/bin',
      CONFIGURATION: configuration,
      PROJECT_DIR: fromRoot('ios'),
      PODFILE_DIR: folder,
      REACT_NATIVE_PATH: folder,
    },
  });
  return { status, steps: stdout.match(/(?<=^step: ).*/gm) };
}

test('an iOS release builds the content and then bundles JavaScript', context => {
  assert.deepEqual(runPhase(context, 'Release', 0), {
    status: 0,
    steps: [CONTENT_STEP, 'bundle'],
  });
});

test('an iOS release stops when the content fails to build', context => {
  assert.deepEqual(runPhase(context, 'Release', 1), {
    status: 1,
    steps: [CONTENT_STEP],
  });
});

test('an iOS debug build leaves the content as it is', context => {
  assert.deepEqual(runPhase(context, 'Debug', 0), {
    status: 0,
    steps: ['bundle'],
  });
});
