import fs from 'node:fs';
import path from 'node:path';
import { readYaml } from './readYaml';
import { courseSchema } from './schema';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const CONTENT_DIR = path.join(ROOT, 'content');
export const BUILT_DIR = path.join(ROOT, 'assets/content');

/** A course's folder, and the one area to work on, if not all. */
export interface Target {
  dir: string;
  area?: string;
}

export const courseFile = (dir: string): string =>
  path.join(dir, 'course.yaml');

export function publishedCourses(contentDir = CONTENT_DIR): Target[] {
  return fs
    .readdirSync(contentDir, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => ({ dir: path.join(contentDir, entry.name) }))
    .filter(({ dir }) => !readYaml(courseFile(dir), courseSchema).data?.draft);
}

/** Reads `course`, `course.area` or the path of either. */
export function targetOf(argument: string): Target {
  const [course, area] = argument
    .replace(/^(.*[\\/])?content[\\/]|([\\/]course)?\.yaml$/g, '')
    .split(/[./\\]/);
  return { dir: path.join(CONTENT_DIR, course), area: area || undefined };
}
