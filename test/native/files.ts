import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import type { TestContext } from 'node:test';
import { DOMParser } from 'linkedom';

export function fromRoot(...segments: string[]): string {
  return resolve(__dirname, '../..', ...segments);
}

export function temporaryFolder(context: TestContext): string {
  const folder = mkdtempSync(resolve(tmpdir(), 'cometry-'));
  context.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function readText(path: string): string {
  return readFileSync(fromRoot(path), 'utf8');
}

export function readJson<T>(path: string): T {
  return JSON.parse(readText(path));
}

export function readXml(path: string): Document {
  const xml = new DOMParser().parseFromString(readText(path), 'text/xml');
  return xml as unknown as Document;
}

export function only(parent: ParentNode, selector: string): Element {
  const matches = parent.querySelectorAll(selector);
  assert.equal(matches.length, 1, `expected one ${selector}`);
  return matches[0];
}

function plistValue(element: Element): unknown {
  switch (element.localName) {
    case 'dict':
      return plistDictionary(element);
    case 'array':
      return [...element.children].map(plistValue);
    case 'true':
      return true;
    case 'false':
      return false;
    default:
      return element.textContent;
  }
}

function plistDictionary({ children }: Element): Record<string, unknown> {
  const dictionary: Record<string, unknown> = {};
  for (let at = 0; at < children.length; at += 2) {
    assert.equal(children[at].localName, 'key');
    dictionary[children[at].textContent] = plistValue(children[at + 1]);
  }
  return dictionary;
}

export function readPlist<T = Record<string, unknown>>(path: string): T {
  return plistDictionary(only(readXml(path), 'plist > dict')) as T;
}
