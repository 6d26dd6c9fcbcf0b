import fs from 'node:fs';
import { isNode, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import type { Fault } from './faults';

const MOST_SYNTAX_ERRORS = 10;

export interface YamlFile<T> {
  /** Absent when the file cannot be used. */
  data?: T;
  faults: Fault[];
  lineOf(path: PropertyKey[]): number;
}

export function readYaml<T>(file: string, schema: z.ZodType<T>): YamlFile<T> {
  if (!fs.existsSync(file)) {
    return {
      faults: [{ file, cause: 'the file is missing' }],
      lineOf: () => 1,
    };
  }
  const lineCounter = new LineCounter();
  const document = parseDocument(fs.readFileSync(file, 'utf8'), {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });
  const lineAt = (offset = 0): number => lineCounter.linePos(offset).line;
  const lineOf = (path: PropertyKey[]): number => {
    const node = document.getIn(path, true);
    if (isNode(node)) {
      return lineAt(node.range?.[0]);
    }
    return path.length > 0 ? lineOf(path.slice(0, -1)) : 1;
  };

  // One slip in the syntax can make every line after it an error.
  const faults: Fault[] = [
    ...document.errors.slice(0, MOST_SYNTAX_ERRORS),
    ...document.warnings,
  ].map(error => ({ file, line: lineAt(error.pos[0]), cause: error.message }));
  visit(document, {
    Alias(_, node) {
      if (!node.resolve(document)) {
        const cause = 'text that starts with * needs quotes';
        faults.push({ file, line: lineAt(node.range?.[0]), cause });
      }
    },
    Scalar(_, node) {
      if (node.type === 'PLAIN' && node.comment) {
        const cause = `"#${node.comment}" is cut off as a YAML comment; quote the text, or give the comment its own line`;
        faults.push({ file, line: lineAt(node.range?.[0]), cause });
      }
    },
  });
  if (faults.length > 0) {
    return { faults, lineOf };
  }

  const { data, error } = schema.safeParse(document.toJS());
  for (const issue of error?.issues ?? []) {
    const { path, message } = issue;
    const stray = issue.code === 'unrecognized_keys' ? [issue.keys[0]] : [];
    const line = lineOf([...path, ...stray]);
    const field = path.slice(-3).map(String).join('.');
    faults.push({ file, line, subject: field, cause: message });
  }
  return { data, faults, lineOf };
}
