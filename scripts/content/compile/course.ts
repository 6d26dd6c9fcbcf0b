import path from 'node:path';
import { scopeOf } from '../expressions';
import { causeOf, describeFault, type Fault, type Place } from '../faults';
import { courseFile, type Target } from '../paths';
import { readYaml } from '../readYaml';
import {
  type AreaEntry,
  areaSchema,
  courseSchema,
  type PassageSource,
  type ProblemSource,
} from '../schema';
import { compilePassage, unlessEmpty } from './passage';
import type {
  Compilation,
  CompiledArea,
  CompiledCard,
  CompiledCourse,
  CompiledLesson,
  CompiledVariant,
} from './types';
import { compileVariant } from './variant';

async function compileCard(
  source: PassageSource,
  place: Place,
  faults: Fault[],
): Promise<CompiledCard> {
  const { text, figures } = await compilePassage(
    source.text,
    source.figures,
    scopeOf({}),
  ).catch(error => {
    faults.push({ ...place, cause: causeOf(error) });
    return { text: source.text, figures: {} };
  });
  const card = { title: source.title, text, figures: unlessEmpty(figures) };
  return { place, source, card };
}

async function compileVariants(
  source: ProblemSource,
  lessonId: string,
  place: Place,
  faults: Fault[],
): Promise<CompiledVariant[]> {
  const variants: CompiledVariant[] = [];
  for (let row = 1; row <= source.variants.length; row++) {
    try {
      variants.push(await compileVariant(source, lessonId, row));
    } catch (error) {
      faults.push({ ...place, cause: `row ${row}: ${causeOf(error)}` });
      return [];
    }
  }
  return variants;
}

async function compileArea(
  dir: string,
  entry: AreaEntry,
  faults: Fault[],
): Promise<CompiledArea[]> {
  const file = path.join(dir, `${entry.id}.yaml`);
  const id = `${path.basename(dir)}.${entry.id}`;
  const yaml = readYaml(file, areaSchema);
  faults.push(...yaml.faults);
  if (!yaml.data) {
    return [];
  }
  const lessons: CompiledLesson[] = [];
  for (const [index, source] of yaml.data.lessons.entries()) {
    const placeOf = (subject: string, ...within: PropertyKey[]): Place => ({
      file,
      line: yaml.lineOf(['lessons', index, ...within]),
      subject,
    });
    const lesson: CompiledLesson = {
      id: `${id}.${source.id}`,
      title: source.title,
      place: placeOf(`lesson ${source.id}`),
      cards: [],
      problems: [],
    };
    for (const [at, card] of source.cards.entries()) {
      const place = placeOf(`card "${card.title}"`, 'cards', at);
      lesson.cards.push(await compileCard(card, place, faults));
    }
    for (const [at, problem] of source.problems.entries()) {
      const place = placeOf(problem.id, 'problems', at);
      lesson.problems.push({
        id: `${id}.${problem.id}`,
        place,
        source: problem,
        variants: await compileVariants(problem, lesson.id, place, faults),
      });
    }
    lessons.push(lesson);
  }
  return [{ id, place: { file }, entry, skills: yaml.data.skills, lessons }];
}

/** Compiles as much of a course as it can, reading nothing of any other. */
export async function compileCourse({
  dir,
  area,
}: Target): Promise<Compilation> {
  const place = { file: courseFile(dir) };
  const { data: source, faults } = readYaml(place.file, courseSchema);
  if (!source) {
    return { faults };
  }
  const entries = source.areas.filter(entry => !area || entry.id === area);
  if (entries.length === 0) {
    faults.push({ ...place, cause: `lists no area ${area ?? 'at all'}` });
  }
  const areas: CompiledArea[] = [];
  for (const entry of entries) {
    areas.push(...(await compileArea(dir, entry, faults)));
  }
  const course = { id: path.basename(dir), dir, place, source, areas };
  return { course, faults };
}

export async function compileOrThrow(target: Target): Promise<CompiledCourse> {
  const { course, faults } = await compileCourse(target);
  if (!course || faults.length > 0) {
    throw new Error(faults.map(describeFault).join('\n'));
  }
  return course;
}
