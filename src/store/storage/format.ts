import type { Changes, Table, TableRecords } from '../../types/records';
import { SCHEMAS } from './schemas';

export const RECORDS_STORE = 'cometry';
export const ATTEMPTS_STORE = 'cometry-attempts';

export const FORMAT_VERSION = 1;
export const FORMAT_KEY = 'format';
export const RESET_KEY = 'resetting';

/** Nothing sets and removes in one transaction, so a removal is written as this. */
export const TOMBSTONE = 'null';

/** Older Android SQLite binds at most 999 variables. */
export const MOST_KEYS_PER_CALL = 500;

const TABLES: Record<keyof TableRecords, true> = {
  dayLog: true,
  lessonProgress: true,
  areaMastery: true,
  reviewItem: true,
  miss: true,
  examSession: true,
  achievementUnlock: true,
};

export type Entries = Record<string, string>;

export const isTable = (name: string): name is keyof TableRecords =>
  name in TABLES;

/** A key is a record's name, and for a table's row `name:id`. */
const nameOf = (key: string): string => key.split(':', 1)[0];

export const isRowKey = (key: string): boolean => isTable(nameOf(key));

export const SINGLE_KEYS = Object.keys(SCHEMAS).filter(name => !isTable(name));

export function inChunks(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MOST_KEYS_PER_CALL) },
    (_, at) =>
      keys.slice(at * MOST_KEYS_PER_CALL, (at + 1) * MOST_KEYS_PER_CALL),
  );
}

export function encode(changes: Changes): Entries {
  const entries: Entries = {};
  for (const [name, value] of Object.entries(changes)) {
    if (isTable(name)) {
      for (const [id, row] of Object.entries(value ?? {})) {
        entries[`${name}:${id}`] = JSON.stringify(row);
      }
    } else {
      entries[name] = JSON.stringify(value);
    }
  }
  return entries;
}

/** Adds what can be read to `records`. */
export function decode(
  stored: Record<string, string | null>,
  records: Record<string, unknown> = {},
): {
  records: Changes;
  damaged: Entries;
} {
  const damaged: Entries = {};
  for (const [key, text] of Object.entries(stored)) {
    if (text === null || text === TOMBSTONE) {
      continue;
    }
    const name = nameOf(key) as keyof typeof SCHEMAS;
    try {
      const record = SCHEMAS[name].parse(JSON.parse(text));
      if (isTable(name)) {
        ((records[name] ??= {}) as Table<unknown>)[key.slice(name.length + 1)] =
          record;
      } else {
        records[name] = record;
      }
    } catch {
      damaged[key] = text;
    }
  }
  return { records, damaged };
}
