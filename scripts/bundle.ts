import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

/** Where React Native's own builds look for the compiler. */
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(command: string, args: string): void {
  execFileSync(command, args.split(' '), { stdio: 'inherit' });
}

for (const platform of ['android', 'ios']) {
  const dir = `build/${platform}`;
  const bundle = `${dir}/index.bundle`;
  fs.rmSync(dir, { recursive: true, force: true });
  fs.mkdirSync(dir, { recursive: true });
  run(
    process.execPath,
    `node_modules/react-native/cli.js bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map --assets-dest ${dir}`,
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    `-O -w -emit-binary -output-source-map -out ${bundle}.hbc ${bundle}`,
  );
}
