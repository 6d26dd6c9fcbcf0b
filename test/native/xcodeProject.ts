import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { readText } from './files';

interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  shellScript?: string;
  buildSettings?: Record<string, string>;
  attributes?: {
    TargetAttributes: Record<string, { SystemCapabilities?: unknown }>;
  };
}

const TOKEN = /"(?:[^"\\]|\\.)*"|\/\*.*?\*\/|\/\/.*|[\w./]+|\S/g;

/** Parses the old-style property list in which Xcode saves a project. */
function parse(source: string): unknown {
  const tokens = (source.match(TOKEN) ?? []).filter(
    token => !/^\/[/*]/.test(token),
  );

  function itemsUntil<T>(end: string, item: () => T): T[] {
    const items: T[] = [];
    while (tokens[0] !== end) {
      items.push(item());
    }
    tokens.shift();
    return items;
  }

  function valueBefore(punctuation: string): unknown {
    const result = value();
    assert.equal(tokens.shift(), punctuation);
    return result;
  }

  function value(): unknown {
    const token = tokens.shift();
    assert.ok(token, 'the project file ends early');
    if (token === '(') {
      return itemsUntil(')', () => valueBefore(','));
    }
    if (token === '{') {
      return Object.fromEntries(
        itemsUntil('}', () => [valueBefore('='), valueBefore(';')]),
      );
    }
    return token.startsWith('"') ? JSON.parse(token) : token;
  }

  return value();
}

export const project = parse(
  readText('ios/Cometry.xcodeproj/project.pbxproj'),
) as { objects: Record<string, XcodeObject> };

export function objectsOf(isa: string): XcodeObject[] {
  return Object.values(project.objects).filter(object => object.isa === isa);
}

/** Where a file or group lies, from the repository's root. */
export function pathOf(id: string): string {
  const parent = Object.keys(project.objects).find(key =>
    project.objects[key].children?.includes(id),
  );
  const { path = '' } = project.objects[id];
  return posix.join(parent ? pathOf(parent) : 'ios', path);
}

export function filesIn(
  phase: 'Frameworks' | 'Resources' | 'Sources',
): string[] {
  const [{ files = [] }] = objectsOf(`PBX${phase}BuildPhase`);
  return files.map(id => pathOf(project.objects[id].fileRef ?? ''));
}
