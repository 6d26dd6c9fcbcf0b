import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

const HERMES_MAGIC = 'c61fbc03c103191f';

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}/index.bundle`;

  test(`the ${platform} bundle holds the app and all content, and nothing from dev/, test/ or scripts/`, () => {
    const sources = JSON.parse(
      fs.readFileSync(`${bundle}.map`, 'utf8'),
    ).sources.map(file => path.relative('.', file).replaceAll(path.sep, '/'));
    const parts = fs
      .readdirSync('assets/content/parts')
      .map(it => `assets/content/parts/${it}`);
    const wanted = [
      'src/services/purchase.ts',
      'assets/typeset/page.json',
      ...parts,
    ];

    assert.deepEqual(
      wanted.filter(file => !sources.includes(file)),
      [],
    );
    assert.deepEqual(
      sources.filter(file =>
        /^(dev|test|scripts)\/|\.test\.|react-native-web\//.test(file),
      ),
      [],
    );
  });

  test(`the ${platform} bundle compiles to bytecode of at most 15 MB compressed`, t => {
    const bytecode = fs.readFileSync(`${bundle}.hbc`);
    const megabytes = gzipSync(bytecode).length / 1e6;
    t.diagnostic(`${megabytes.toFixed(1)} MB`);

    assert.equal(bytecode.subarray(0, 8).toString('hex'), HERMES_MAGIC);
    assert.ok(megabytes <= 15);
  });
}
