import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fonts } from '../../src/config/theme';
import { fromRoot, readPlist } from './files';
import { filesIn } from './xcodeProject';

const OUR_FONTS = 'assets/fonts';
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const POSTSCRIPT_NAME_ID = 6;

function fontsIn(folder: string): string[] {
  return readdirSync(fromRoot(folder)).filter(file => file.endsWith('.ttf'));
}

/** Reads an OpenType `name` table: a 6-byte header, then 12-byte records. */
function postScriptName(font: Buffer): string {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  let record = 6;
  while (table.readUInt16BE(record + 6) !== POSTSCRIPT_NAME_ID) {
    record += 12;
  }
  const start = table.readUInt16BE(4) + table.readUInt16BE(record + 10);
  const end = start + table.readUInt16BE(record + 8);
  // The name is ASCII, in either one or two bytes a character.
  return table.toString('ascii', start, end).replaceAll('\0', '');
}

const files = fontsIn(OUR_FONTS);

test('the theme names exactly the fonts that are shipped', () => {
  const named = Object.values(fonts).map(name => `${name}.ttf`);
  assert.deepEqual(new Set(named), new Set(files));
});

test('each font file has its PostScript name, so one name serves both platforms', () => {
  const names = files.map(file =>
    postScriptName(readFileSync(fromRoot(OUR_FONTS, file))),
  );
  assert.deepEqual(
    names.map(name => `${name}.ttf`),
    files,
  );
});

test('iOS registers our fonts and the icon font', () => {
  const info = readPlist<{ UIAppFonts: string[] }>('ios/Cometry/Info.plist');
  assert.deepEqual(
    new Set(info.UIAppFonts),
    new Set([...files, ...fontsIn(ICON_FONTS)]),
  );
});

test('Xcode copies our fonts from assets/ and leaves the icon font to its pod', () => {
  const copied = filesIn('Resources').filter(path => path.endsWith('.ttf'));
  assert.deepEqual(
    new Set(copied),
    new Set(files.map(file => `${OUR_FONTS}/${file}`)),
  );
});
