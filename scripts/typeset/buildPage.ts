import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import subsetFont from 'subset-font';
import { MATH_SCALE } from '../../src/components/typeset/page/formula';
import { colors, fonts, radius, STUDY_TEXT_SIZE } from '../../src/config/theme';
import { toAscii } from '../ascii';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE = './src/components/typeset/page';
const OUTPUT = join(ROOT, 'assets/typeset/page.json');

const FACES = [
  { family: fonts.body, file: fonts.body, weight: 400 },
  { family: fonts.body, file: fonts.bodyBold, weight: 600 },
  { family: fonts.display, file: fonts.display, weight: 400 },
  { family: fonts.code, file: fonts.code, weight: 400 },
];

const VARIABLES = {
  ...colors,
  rewardWash: `${colors.reward}24`,
  radius: `${radius.sm}px`,
  'text-size': `${STUDY_TEXT_SIZE}px`,
  'math-scale': MATH_SCALE,
  'font-body': `'${fonts.body}'`,
  'font-display': `'${fonts.display}'`,
  'font-code': `'${fonts.code}'`,
};

const onlyWoff2: Plugin = {
  name: 'only-woff2',
  setup(bundler): void {
    bundler.onLoad({ filter: /katex\.css$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(
        /,\s*url\([^)]+\) format\("(woff|truetype)"\)/g,
        '',
      ),
      loader: 'css',
    }));
  },
};

/** Latin, Greek, and punctuation through shapes. Any other letter gets a system font. */
const LETTERS = [
  [0x20, 0x17f],
  [0x2b0, 0x3ff],
  [0x1d00, 0x1dbf],
  [0x2000, 0x27ff],
]
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, at) =>
      String.fromCharCode(first + at),
    ),
  )
  .join('');

/** Every byte of the page is parsed each time that a WebView starts. */
const smallTextFonts: Plugin = {
  name: 'small-text-fonts',
  setup(bundler): void {
    bundler.onLoad({ filter: /\.ttf$/ }, async ({ path }) => ({
      contents: await subsetFont(await readFile(path), LETTERS, {
        noLayoutClosure: true,
      }),
      loader: 'dataurl',
    }));
  },
};

async function bundle(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: ROOT,
    bundle: true,
    minify: true,
    target: ['ios15', 'chrome90'],
    write: false,
  });
  return outputFiles[0].text;
}

async function bundleScript(): Promise<string> {
  const script = await bundle({
    entryPoints: [`${SOURCE}/main.ts`],
    format: 'iife',
  });
  // esbuild escapes strings but leaves regular expressions as they are.
  return toAscii(script);
}

function bundleStyles(): Promise<string> {
  const variables = Object.entries(VARIABLES).map(
    ([name, value]) => `--${name}: ${value};`,
  );
  const faces = FACES.map(
    ({ family, file, weight }) =>
      `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(./assets/fonts/${file}.ttf); }`,
  );
  const contents = [
    `@import '${SOURCE}/styles.css';`,
    `:root { ${variables.join(' ')} }`,
    ...faces,
  ].join('\n');
  return bundle({
    stdin: { contents, loader: 'css', resolveDir: ROOT },
    loader: { '.woff2': 'dataurl' },
    plugins: [onlyWoff2, smallTextFonts],
  });
}

/** The typeset page as one ASCII string that needs no network. */
export async function buildPage(): Promise<string> {
  const [script, styles] = await Promise.all([bundleScript(), bundleStyles()]);
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'; font-src data:`;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no">',
    `<title>Study text</title><style>${styles}</style></head>`,
    `<body><script>${script}</script></body></html>`,
  ].join('');
}

export async function writePage(): Promise<void> {
  const html = await buildPage();
  await mkdir(dirname(OUTPUT), { recursive: true });
  await writeFile(OUTPUT, JSON.stringify({ html }));
}
