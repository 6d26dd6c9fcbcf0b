import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Changes } from '../../types/records';
import {
  decode,
  FORMAT_KEY,
  FORMAT_VERSION,
  inChunks,
  isRecordKey,
  RESET_KEY,
  TOMBSTONE,
} from './format';
import type { Writer } from './writer';

/** The keys of the records to load, or null when a newer release wrote them. */
export async function recordKeys(
  storage: AsyncStorage,
  writer: Writer,
): Promise<string[] | null> {
  const [keys, format] = await Promise.all([
    storage.getAllKeys(),
    storage.getItem(FORMAT_KEY),
  ]);
  if (Number(format) > FORMAT_VERSION) {
    return null;
  }
  if (keys.includes(RESET_KEY)) {
    writer.finishReset();
    return ['entitlement'];
  }
  return keys.filter(isRecordKey);
}

/** A record that cannot be read moves to a key of its own, and the rest load. */
export function readRecords(
  storage: AsyncStorage,
  writer: Writer,
  keys: string[],
  now: Date,
): Promise<{ records: Changes; damaged: number }> {
  return writer.inTurn(async () => {
    const chunks = await Promise.all(
      inChunks(keys).map(it => storage.getMany(it)),
    );
    const stored: Record<string, string | null> = Object.assign({}, ...chunks);
    const { records, damaged } = decode(stored);
    writer.sweep(keys.filter(key => stored[key] === TOMBSTONE));
    for (const [key, text] of Object.entries(damaged)) {
      writer.stage({
        [`damaged:${now.toISOString()}:${key}`]: text,
        [key]: TOMBSTONE,
      });
    }
    return { records, damaged: Object.keys(damaged).length };
  });
}
