import type { Page } from 'playwright-core';
import { type Entries, RECORDS_STORE } from '../../src/store/storage/format';

/** Puts entries in, and reads a key from, a store as AsyncStorage keeps it in a browser. */
function visit(
  page: Page,
  store: string,
  entries: Entries,
  key: string,
): Promise<string | undefined> {
  return page.evaluate(
    ([name, json, wanted]) =>
      new Promise(resolve => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const table = opening.result
            .transaction('entries', 'readwrite')
            .objectStore('entries');
          Object.entries(JSON.parse(json)).forEach(([at, text]) =>
            table.put(text, at),
          );
          const reading = table.get(wanted);
          table.transaction.oncomplete = () => resolve(reading.result);
          opening.result.close();
        };
      }),
    [store, JSON.stringify(entries), key],
  );
}

export async function readRecord<Value>(
  page: Page,
  key: string,
): Promise<Value> {
  return JSON.parse((await visit(page, RECORDS_STORE, {}, key)) ?? 'null');
}

export async function writeEntries(
  page: Page,
  store: string,
  entries: Entries,
): Promise<void> {
  await visit(page, store, entries, '');
}
