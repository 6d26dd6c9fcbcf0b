import fs from 'node:fs';
import path from 'node:path';
import type { ContentIndex } from '../../src/types/content';
import type { CourseSummary } from './compile/output';
import { digest } from './digest';
import { loaderFiles, packPart } from './parts';
import { publishedCourses, ROOT } from './paths';
import { runJobs } from './pool';

/** Besides a course's own files, what decides its output. */
const COMPILER = [
  'package-lock.json',
  'scripts/ascii.ts',
  'scripts/content',
  'scripts/typeset',
  'src/components/typeset/page',
  'src/config/theme.ts',
  'src/rules/ids.ts',
  'src/rules/numberInput.ts',
  'src/rules/precision.ts',
];

function digestOf(location: string): string {
  return fs.statSync(location).isDirectory()
    ? digest(
        ...fs
          .readdirSync(location)
          .flatMap(name => [name, digestOf(path.join(location, name))]),
      )
    : digest(fs.readFileSync(location));
}

function write(file: string, text: string): void {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
}

/** Builds the published courses that changed, and returns their ids. */
export async function buildContent(
  contentDir: string,
  outDir: string,
): Promise<string[]> {
  const compiler = digest(...COMPILER.map(it => digestOf(path.join(ROOT, it))));
  const coursesDir = path.join(outDir, 'courses');
  const summariesDir = path.join(outDir, 'summaries');
  const partsDir = path.join(outDir, 'parts');
  const partFile = (name: string): string =>
    path.join(partsDir, `${name}.json`);
  const courses = publishedCourses(contentDir).map(target => {
    const id = path.basename(target.dir);
    const stamp = digest(compiler, digestOf(target.dir));
    return {
      id,
      target,
      file: path.join(coursesDir, `${id}.json`),
      summaryFile: path.join(summariesDir, `${id}.${stamp}.json`),
    };
  });

  const stale = courses.filter(
    it => !fs.existsSync(it.summaryFile) || !fs.existsSync(it.file),
  );
  const built = await runJobs(
    'build',
    stale.map(it => it.target),
  );
  built.forEach(({ json, parts, summary }, at) => {
    Object.entries(parts).forEach(([name, part]) =>
      write(partFile(name), part),
    );
    write(stale[at].file, json);
    write(stale[at].summaryFile, JSON.stringify(summary));
  });

  const summaries: CourseSummary[] = courses.map(it =>
    JSON.parse(fs.readFileSync(it.summaryFile, 'utf8')),
  );
  const partNames = summaries
    .flatMap(({ outline }) => [outline, ...outline.areas].map(it => it.id))
    .concat('titles');
  const current = [
    ...courses.flatMap(it => [it.file, it.summaryFile]),
    ...partNames.map(partFile),
  ];
  for (const folder of [coursesDir, summariesDir, partsDir].filter(
    fs.existsSync,
  )) {
    fs.readdirSync(folder)
      .map(name => path.join(folder, name))
      .filter(file => !current.includes(file))
      .forEach(file => fs.rmSync(file));
  }

  const index: ContentIndex = {
    version: digest(...courses.map(it => digestOf(it.file))).slice(0, 8),
    courses: summaries.map(it => it.outline).sort((a, b) => a.order - b.order),
  };
  const shared = {
    'index.json': JSON.stringify(index),
    'parts/titles.json': packPart(
      Object.assign({}, ...summaries.map(it => it.titles)),
    ),
    'glyphs.json': JSON.stringify(
      Object.assign({}, ...summaries.map(it => it.glyphs)),
    ),
    ...loaderFiles(partNames),
  };
  for (const [name, text] of Object.entries(shared)) {
    write(path.join(outDir, name), text);
  }
  return stale.map(it => it.id);
}
