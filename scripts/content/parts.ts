import type { CourseContent } from '../../src/types/content';
import { toAscii } from '../ascii';

/**
 * The app loads content in parts, each one JSON string. Hermes then leaves a
 * part on disk until it is parsed, and hermesc has no objects to compile.
 */
export function packPart(value: unknown): string {
  return JSON.stringify({ json: toAscii(JSON.stringify(value)) });
}

/** A part for each area, and under the course's own id its exam forms. */
export function partsOf(content: CourseContent): Record<string, string> {
  const parts = { [content.course.id]: packPart(content.examForms) };
  for (const { id } of content.areas) {
    parts[id] = packPart({
      lessons: content.lessons.filter(it => it.areaId === id),
      questions: content.questions.filter(it => it.areaId === id),
    });
  }
  return parts;
}

/** The module through which the app reaches the index and the parts. */
export function loaderFiles(names: string[]): Record<string, string> {
  const entries = names.map(
    name => `  '${name}': () => import('./parts/${name}.json'),\n`,
  );
  return {
    'loaders.js': `export { default as index } from './index.json';
export const loaders = {\n${entries.join('')}};\n`,
    'loaders.d.ts': `import type { ContentIndex } from '../../src/types/content';
export const index: ContentIndex;
export const loaders: Record<string, () => Promise<{ default: { json: string } }>>;\n`,
  };
}
