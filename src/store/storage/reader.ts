import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Changes } from '../../types/records';
import {
  decode,
  FORMAT_KEY,
  FORMAT_VERSION,
  inChunks,
  RESET_KEY,
  TOMBSTONE,
} from './format';
import type { Writer } from './writer';

export async function storageState(
  storage: AsyncStorage,
): Promise<'newerFormat' | 'resetting' | 'current'> {
  const marks = await storage.getMany([FORMAT_KEY, RESET_KEY]);
  if (Number(marks[FORMAT_KEY]) > FORMAT_VERSION) {
    return 'newerFormat';
  }
  return marks[RESET_KEY] ? 'resetting' : 'current';
}

/**
 * Reads a chunk at a time, which leaves room for taps. A record that cannot be
 * read moves to a key of its own, and the rest load.
 */
export async function readRecords(
  storage: AsyncStorage,
  writer: Writer,
  keys: string[],
  now: Date,
): Promise<{ records: Changes; damaged: number }> {
  const result = { records: {}, damaged: 0 };
  for (const chunk of inChunks(keys)) {
    await writer.inTurn(async () => {
      const stored = await storage.getMany(chunk);
      writer.sweep(chunk.filter(key => stored[key] === TOMBSTONE));
      for (const [key, text] of Object.entries(
        decode(stored, result.records).damaged,
      )) {
        writer.stage({
          [`damaged:${now.toISOString()}:${key}`]: text,
          [key]: TOMBSTONE,
        });
        result.damaged++;
      }
    });
  }
  return result;
}
