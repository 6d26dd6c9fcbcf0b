import { areaIdOf, questionIdOf } from '../../../src/rules/ids';
import type { AnswerKey, GlyphTable, Tile } from '../../../src/types/content';
import { buildTile } from '../../typeset/tiles';
import { seedOf } from '../digest';
import { evaluate, extend, fill, type Scope, scopeOf } from '../expressions';
import type { ProblemSource } from '../schema';
import { compileChoice } from './choiceKey';
import { compileNumber } from './numberKey';
import { compilePassage, unlessEmpty } from './passage';
import type { CompiledVariant } from './types';

function compileKey(
  { number, choice, order, match = [] }: ProblemSource,
  scope: Scope,
  seed: number,
): { key: AnswerKey; values: unknown[] } {
  if (number) {
    return compileNumber(number, scope);
  }
  if (choice) {
    return compileChoice(choice, scope, seed);
  }
  const reasons = (order ?? match).map(item => fill(item.why, scope));
  if (order) {
    const steps = order.map(item => fill(item.text, scope));
    return { key: { type: 'order', steps, reasons }, values: [] };
  }
  const pairs = match.map(({ left, right }) => ({
    left: fill(left, scope),
    right: fill(right, scope),
  }));
  return { key: { type: 'match', pairs, reasons }, values: [] };
}

/** The texts on a question's tiles, a list for each column. */
export function tileColumns(key: AnswerKey): string[][] {
  switch (key.type) {
    case 'choice':
      return [key.options];
    case 'order':
      return [key.steps];
    case 'match':
      return [key.pairs.map(it => it.left), key.pairs.map(it => it.right)];
    case 'number':
      return [];
  }
}

export async function compileVariant(
  source: ProblemSource,
  lessonId: string,
  rowNumber: number,
): Promise<CompiledVariant> {
  const areaId = areaIdOf(lessonId);
  const problemId = `${areaId}.${source.id}`;
  const id = questionIdOf(problemId, rowNumber);
  const row = source.variants[rowNumber - 1];
  const scope = Object.entries(source.let).reduce(
    (known, [name, formula]) => extend(known, name, evaluate(formula, known)),
    scopeOf(row),
  );

  const prompt = await compilePassage(source.prompt, source.figures, scope);
  const figures = prompt.figures;
  const steps: string[] = [];
  for (const step of source.steps) {
    const body = await compilePassage(step.text, step.figures, scope);
    Object.assign(figures, body.figures);
    steps.push(`### ${fill(step.title, scope)}\n\n${body.text}`);
  }

  const { key, values } = compileKey(source, scope, seedOf(`key ${id}`));
  const tiles: Record<string, Tile> = {};
  const glyphs: GlyphTable = {};
  for (const text of tileColumns(key).flat()) {
    const built = buildTile(text);
    if (built) {
      tiles[text] = built.tile;
      Object.assign(glyphs, built.glyphs);
    }
  }

  return {
    row,
    scope,
    values,
    glyphs,
    question: {
      id,
      problemId,
      areaId,
      lessonId,
      skill: source.skill,
      title: source.title,
      prompt: prompt.text,
      ...key,
      solution: steps.join('\n\n'),
      takeaway: fill(source.takeaway, scope),
      figures: unlessEmpty(figures),
      tiles: unlessEmpty(tiles),
    },
  };
}
