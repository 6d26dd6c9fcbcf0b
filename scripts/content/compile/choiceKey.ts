import type { ChoiceKey } from '../../../src/types/content';
import { evaluate, extend, fill, type Scope } from '../expressions';
import type { ChoiceSource } from '../schema';

interface Option {
  id?: string;
  text?: string;
  value?: string;
  why?: string;
}

/** A written right option takes a place that depends on `seed`. */
function listOptions(
  source: ChoiceSource,
  scope: Scope,
  seed: number,
): { options: Option[]; correctIndex: number } {
  if (source.right) {
    const options: Option[] = source.wrong;
    const correctIndex = seed % (options.length + 1);
    if (!source.shuffle) {
      throw new Error('a fixed order needs pick and options');
    }
    return {
      options: options.toSpliced(correctIndex, 0, source.right),
      correctIndex,
    };
  }
  const picked = String(evaluate(source.pick ?? '', scope));
  const correctIndex = source.options.findIndex(({ id }) => id === picked);
  if (correctIndex < 0) {
    throw new Error(`pick gives "${picked}", which is no option's id`);
  }
  return { options: source.options, correctIndex };
}

export function compileChoice(
  source: ChoiceSource,
  scope: Scope,
  seed: number,
): { key: ChoiceKey; values: unknown[] } {
  const { options, correctIndex } = listOptions(source, scope, seed);
  const shown = options.map(option => {
    if (option.value !== undefined) {
      const value = evaluate(option.value, scope);
      const template = option.text ?? source.show;
      return { value, text: fill(template, extend(scope, 'it', value)) };
    }
    if (option.text === undefined) {
      throw new Error('an option needs a text or a value');
    }
    const text = fill(option.text, scope);
    return { value: option.id ?? text, text };
  });
  return {
    values: [shown[correctIndex], ...shown.toSpliced(correctIndex, 1)].map(
      option => option.value,
    ),
    key: {
      type: 'choice',
      options: shown.map(option => option.text),
      correctIndex,
      whyWrong: options.map(({ why = '' }, at) =>
        at === correctIndex ? '' : fill(why, scope),
      ),
      shuffle: source.shuffle,
    },
  };
}
