import { v4 } from 'uuid';
import type { Changes } from '../../types/records';
import { recordsChanged } from '../recordsSlice';
import { encode } from '../storage/format';
import type { Thunk } from '../store';

/** Changes records and writes them through. One tick's changes are one batch. */
export const save =
  (changes: Changes): Thunk =>
  (dispatch, _, { writer }) => {
    writer.stage(encode(changes));
    dispatch(recordsChanged(changes));
  };

export const retrySave =
  (): Thunk<Promise<void>> =>
  (_dispatch, _, { writer }) =>
    writer.flush();

/** Hermes has no Web Crypto, and these ids guard nothing. */
export function newId(random: () => number): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
}
