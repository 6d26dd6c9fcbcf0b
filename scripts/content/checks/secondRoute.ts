import { gradeNumber } from '../../../src/rules/answers';
import type { CompiledProblem, CompiledVariant } from '../compile/types';
import { evaluate, extend, fill, namesIn, scopeOf } from '../expressions';
import { causeOf, type Fault, faultsAt } from '../faults';
import { runJava } from '../java';
import { runCode } from '../runners';
import { LANGUAGES, type ProblemSource } from '../schema';
import { type Causes, checkVariants } from './perVariant';

const BARE_QUANTITY = /^[$\\`]*[-−]?\d[\d.,]*[$`]?( ?[^\s\d]{1,4})?$/;
const CODE_BLOCK = /^```(\w*)\n([\s\S]*?)^```/gm;

/** A problem whose key is a calculated value. */
export function isComputed({ source, variants }: CompiledProblem): boolean {
  const { number, choice } = source;
  const question = variants[0]?.question;
  return (
    number !== undefined ||
    choice?.right?.value !== undefined ||
    (question?.type === 'choice' &&
      question.options.every(option => BARE_QUANTITY.test(option)))
  );
}

function codeIn(prompt: string, language: string): string {
  return [...prompt.matchAll(CODE_BLOCK)]
    .filter(block => block[1] === language)
    .map(block => block[2])
    .join('\n');
}

function repeatsKey(source: ProblemSource, verify: string): boolean {
  const squeezed = (text = ''): string => text.replace(/\s/g, '');
  const key = source.number?.answer ?? source.choice?.right?.value;
  return [key, key && source.let[key]]
    .map(squeezed)
    .flatMap(formula => [`near(answer,${formula})`, `answer==${formula}`])
    .includes(squeezed(verify));
}

function checkVerify(
  source: ProblemSource,
  verify: string,
  { row, scope, values: [key, ...wrong] }: CompiledVariant,
): Causes {
  const borrowed = namesIn(verify).filter(
    name => name !== 'answer' && name in source.let && !(name in row),
  );
  if (borrowed.length > 0) {
    return [`verify reads ${borrowed.join(', ')} from let`];
  }
  const accepts = (value: unknown): boolean => {
    // A symbolic option such as "m*x" brings the let values that it names.
    const named = (typeof value === 'string' && value.match(/\w+/g)) || [];
    const known = named
      .filter(name => Object.hasOwn(source.let, name))
      .reduce(
        (it, name) => extend(it, name, evaluate(name, scope)),
        scopeOf(row),
      );
    return evaluate(verify, extend(known, 'answer', value)) === true;
  };
  return [
    repeatsKey(source, verify) && "verify only repeats the key's own formula",
    !accepts(key) && `verify rejects the key ${key}`,
    ...wrong.map(it => accepts(it) && `verify accepts the wrong answer ${it}`),
  ];
}

/** An option such as "`3` then `5`" stands for the output 3, 5. */
function showsOutput(option: string, output: string): boolean {
  const words = (text: string): string => text.trim().split(/\s+/).join(' ');
  const spans = [...option.matchAll(/`([^`]+)`/g)].map(span => span[1]);
  return words(spans.join(' ') || option.replace(/−/g, '-')) === words(output);
}

async function checkRun(
  run: NonNullable<ProblemSource['run']>,
  { row, question, values }: CompiledVariant,
): Promise<Causes> {
  const [language] = LANGUAGES.filter(it => run[it]);
  const program = fill(run[language] ?? '', scopeOf(row), true).replace(
    /^prompt$/m,
    () => codeIn(question.prompt, language),
  );
  const output = (
    await (language === 'java' ? runJava(program) : runCode(language, program))
  ).trim();
  const differs = `run prints ${JSON.stringify(output)}, which is not the key`;
  switch (question.type) {
    case 'number':
      return [gradeNumber(output, question) !== 'correct' && differs];
    case 'choice': {
      const shown = question.options.filter(it => showsOutput(it, output));
      const right = question.options[question.correctIndex];
      return [
        !shown.includes(right) && String(values[0]) !== output && differs,
        shown.some(it => it !== right) && 'run prints a wrong option',
      ];
    }
    case 'match':
    case 'order': {
      const lines = output.split('\n');
      const items =
        question.type === 'match'
          ? question.pairs.map(pair => pair.right)
          : question.steps;
      const agrees =
        lines.length === items.length &&
        items.every((item, at) => showsOutput(item, lines[at]));
      return [!agrees && differs];
    }
  }
}

/** Java needs a JDK, so it runs only when asked for. */
export async function checkSecondRoute(
  problem: CompiledProblem,
  withJava: boolean,
): Promise<Fault[]> {
  const { source } = problem;
  const { verify, run, unverified } = source;
  if (!verify && !run) {
    const tracesCode =
      source.choice && LANGUAGES.some(it => codeIn(source.prompt, it));
    return faultsAt(problem.place, [
      Boolean(isComputed(problem) || tracesCode) &&
        !unverified &&
        'a computed key needs verify or run, or unverified with a reason',
    ]);
  }
  return checkVariants(problem, async variant => {
    try {
      return [
        ...(verify ? checkVerify(source, verify, variant) : []),
        ...(run && (withJava || !run.java) ? await checkRun(run, variant) : []),
      ];
    } catch (error) {
      return [`the second route fails: ${causeOf(error)}`];
    }
  });
}
