import { labelMarkup, SIDES } from '../labels';
import { atLine, wordsOf } from '../lines';
import type { SourceLine } from '../lines';
import { seriesColors } from '../svg';

// prettier-ignore
const SWITCHES = [
  'arrow', 'bare', 'both', 'closed', 'concave', 'cw', 'dashed', 'dotted',
  'equal', 'extend', 'fill', 'hidden', 'into', 'legend', 'log', 'mid',
  'midarrow', 'nodot', 'nogrid', 'open', 'open-left', 'open-right', 'out',
  'radians', 'reflex', 'resting', 'stacked', 'steps', 'tail', 'thick', 'thin',
  'tip', 'values', 'white',
] as const;

type Flag =
  | (typeof SWITCHES)[number]
  | keyof typeof SIDES
  | keyof typeof seriesColors;

const FLAGS = new Set([
  ...SWITCHES,
  ...Object.keys(SIDES),
  ...Object.keys(seriesColors),
]);

/** The text of a "quoted" word, checked here so that an error names its line. */
export function textOf(word: string): string {
  const text = /^"([^"]*)"$/.exec(word)?.[1];
  if (text === undefined) {
    throw new Error(`${word} is not one label in double quotes`);
  }
  labelMarkup(text);
  return text;
}

/**
 * One line: a keyword, then values in order, with "labels", flags and
 * name=value options anywhere. Reading a part uses it up.
 */
export class Statement {
  readonly keyword: string;
  private readonly values: string[] = [];
  private readonly texts: string[] = [];
  private readonly flags = new Set<string>();
  private readonly options = new Map<string, string>();

  constructor(text: string) {
    const [keyword, ...words] = wordsOf(text);
    this.keyword = keyword;
    for (const word of words) {
      const [, name, value] = /^([a-z]+)=(?!=)(.*)$/.exec(word) ?? [];
      if (word.startsWith('"')) {
        this.texts.push(textOf(word));
      } else if (this.options.has(name)) {
        throw new Error(`${name}= is given twice`);
      } else if (name) {
        this.options.set(name, value);
      } else if (FLAGS.has(word)) {
        this.flags.add(word);
      } else if (this.values.at(-1)?.endsWith(',')) {
        this.values[this.values.length - 1] += word;
      } else {
        this.values.push(word);
      }
    }
  }

  get valuesLeft(): number {
    return this.values.length;
  }

  next(what: string): string {
    return this.values.shift() ?? this.missing(what);
  }

  rest(what: string, atLeast = 1): string[] {
    return this.values.length < atLeast
      ? this.missing(what)
      : this.values.splice(0);
  }

  label(): string | undefined {
    return this.texts.shift();
  }

  labels(): string[] {
    return this.texts.splice(0);
  }

  flag(name: Flag): boolean {
    return this.flags.delete(name);
  }

  /** The meaning of whichever of these flags is present. */
  choice<T>(meanings: Partial<Record<Flag, T>>): T | undefined {
    return Object.entries(meanings).find(([name]) =>
      this.flags.delete(name),
    )?.[1];
  }

  option<T>(name: string, read: (text: string) => T): T | undefined {
    const text = this.options.get(name);
    this.options.delete(name);
    return text === undefined ? undefined : read(text);
  }

  missing(what: string): never {
    throw new Error(`${this.keyword} needs ${what}`);
  }

  unread(): string[] {
    return [
      ...[...this.values, ...this.flags].map(word => `the word "${word}"`),
      ...[...this.options.keys()].map(name => `the option ${name}=`),
      ...this.texts.map(text => `the label "${text}"`),
    ];
  }
}

export function keywordOf(line: SourceLine): string {
  return line.text.split(/\s/)[0];
}

/** Reads a line, and refuses it if any part was left unread. */
function readLine<T>(line: SourceLine, read: (statement: Statement) => T): T {
  return atLine(line, () => {
    const statement = new Statement(line.text);
    const result = read(statement);
    const [extra] = statement.unread();
    if (extra) {
      throw new Error(`${statement.keyword} cannot use ${extra} here`);
    }
    return result;
  });
}

/** Reads the line, if any, of a statement that a figure may have only once. */
export function readSetting<T>(
  lines: SourceLine[],
  keywords: string[],
  read: (statement: Statement) => T,
): T | undefined {
  const [first, second] = lines.filter(line =>
    keywords.includes(keywordOf(line)),
  );
  if (second) {
    atLine(second, () => {
      throw new Error(`line ${first.number} has already set this`);
    });
  }
  return first && readLine(first, read);
}

/** Reads every line that is not one of the settings with its keyword's reader. */
export function readBody<Context, T>(
  lines: SourceLine[],
  settings: string[],
  readers: Record<string, (statement: Statement, context: Context) => T[]>,
  context: Context,
): T[] {
  return lines
    .filter(line => !settings.includes(keywordOf(line)))
    .flatMap(line =>
      readLine(line, statement => {
        if (!Object.hasOwn(readers, statement.keyword)) {
          const known = [...settings, ...Object.keys(readers)]
            .sort()
            .join(', ');
          throw new Error(
            `unknown statement "${statement.keyword}"; use one of ${known}`,
          );
        }
        return readers[statement.keyword](statement, context);
      }),
    );
}
