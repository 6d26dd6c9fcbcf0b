import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { dependencies } from '../../package.json';
import { fromRoot, readJson, readPlist, temporaryFolder } from './files';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(fromRoot('node_modules', name)).some(
      file => file === 'android' || file.endsWith('.podspec'),
    ),
);

function reactNative(...args: string[]): string {
  const cli = fromRoot('node_modules/.bin/react-native');
  return execFileSync(cli, args, { cwd: fromRoot(), encoding: 'utf8' });
}

function reasonsIn(manifest: PrivacyManifest): string[] {
  return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

test('autolinking finds every native library for both platforms', () => {
  const config: Autolinking = JSON.parse(reactNative('config'));
  assert.ok(nativeLibraries.length > 0);
  for (const platform of ['android', 'ios']) {
    const linked = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    assert.deepEqual(new Set(linked), new Set(nativeLibraries));
  }
});

test('codegen writes the bindings of every library for both platforms', context => {
  const output = temporaryFolder(context);
  reactNative('codegen', '--platform', 'all', '--outputPath', output);

  const android = join(
    output,
    'android/app/build/generated/source/codegen/jni',
  );
  const ios = join(output, 'build/generated/ios/ReactCodegen');
  const specs = nativeLibraries.flatMap(
    name =>
      readJson<{ codegenConfig?: { name: string } }>(
        `node_modules/${name}/package.json`,
      ).codegenConfig?.name ?? [],
  );
  assert.ok(specs.length > 0);
  for (const spec of specs) {
    const places = [spec, `${spec}.h`, `react/renderer/components/${spec}`];
    for (const folder of [android, ios]) {
      const written = places.some(place => existsSync(join(folder, place)));
      assert.ok(written, `${spec} is missing from ${folder}`);
    }
  }
});

test("the privacy manifest gives our libraries' reasons, and nothing tracks or collects", () => {
  const ours = readPlist<PrivacyManifest>('ios/Cometry/PrivacyInfo.xcprivacy');
  const theirs = ['react-native', ...nativeLibraries].flatMap(name => {
    const folder = fromRoot('node_modules', name);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => file.endsWith('.xcprivacy'))
      .map(file => readPlist<PrivacyManifest>(join(folder, file)));
  });

  assert.deepEqual(
    new Set(reasonsIn(ours)),
    new Set(theirs.flatMap(reasonsIn)),
  );
  for (const manifest of [ours, ...theirs]) {
    assert.notEqual(manifest.NSPrivacyTracking, true);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes ?? [], []);
  }
});
