import type { Services } from '../../services/types';
import {
  ATTEMPTS_STORE,
  type Entries,
  FORMAT_KEY,
  FORMAT_VERSION,
  inChunks,
  MOST_KEYS_PER_CALL,
  RECORDS_STORE,
  RESET_KEY,
  TOMBSTONE,
} from './format';

const KEPT_BY_RESET = [FORMAT_KEY, RESET_KEY, 'entitlement'];

interface Batch {
  records: Entries;
  attempts: Entries;
}

const sizeOf = (batch: Batch): number =>
  Math.max(
    Object.keys(batch.records).length,
    Object.keys(batch.attempts).length,
  );

/**
 * Writes to storage one step at a time. All that is staged in one tick goes in
 * one transaction, and what fails stays pending until a later write succeeds.
 */
export class Writer {
  private pending: Batch[] = [];
  private open: Batch | null = null;
  private tombstones = new Set<string>();
  private owesWipe = false;
  private waiting: (() => void)[] = [];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly openStorage: Services['openStorage'],
    private readonly report: (saved: boolean) => void,
  ) {}

  stage(records: Entries, attempts: Entries = {}): void {
    if (!this.open) {
      this.open = {
        records: { [FORMAT_KEY]: `${FORMAT_VERSION}` },
        attempts: {},
      };
      this.flush();
    }
    Object.assign(this.open.records, records);
    Object.assign(this.open.attempts, attempts);
  }

  /** Notes tombstones found in storage, for the next write to clear away. */
  sweep(keys: string[]): void {
    keys.forEach(key => this.tombstones.add(key));
  }

  /** Tries to write all that is pending, and reports how it went. */
  flush(): Promise<void> {
    return this.inTurn(() => this.drain()).then(
      () => this.report(true),
      () => this.report(false),
    );
  }

  /** Resolves once all that is staged now is on disk, however long that takes. */
  saved(): Promise<void> {
    return new Promise(resolve => {
      this.waiting.push(resolve);
      this.flush();
    });
  }

  /** Rejects, changing nothing, unless the start of the reset could be saved. */
  beginReset(onBegun: () => void): Promise<void> {
    return this.inTurn(async () => {
      await this.openStorage(RECORDS_STORE).setItem(RESET_KEY, 'true');
      this.pending = [];
      this.open = null;
      this.finishReset();
      onBegun();
    });
  }

  finishReset(): void {
    this.owesWipe = true;
    this.flush();
  }

  /** Runs a step when no other is touching storage. */
  inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(step);
    this.queue = Promise.allSettled([result]);
    return result;
  }

  private close(): void {
    const { open } = this;
    if (!open) {
      return;
    }
    this.open = null;
    const last = this.pending.pop() ?? open;
    const merged = {
      records: { ...last.records, ...open.records },
      attempts: { ...last.attempts, ...open.attempts },
    };
    const fits = last === open || sizeOf(merged) <= MOST_KEYS_PER_CALL;
    this.pending.push(...(fits ? [merged] : [last, open]));
  }

  private async drain(): Promise<void> {
    this.close();
    if (this.owesWipe) {
      await this.wipe();
    }
    for (this.close(); this.pending.length > 0; this.close()) {
      await this.write(this.pending[0]);
      this.pending.shift();
    }
    this.waiting.splice(0).forEach(resolve => resolve());
    await this.remove([...this.tombstones]);
    this.tombstones.clear();
  }

  /** An attempt's key is fixed, so one asked again after a kill replaces it. */
  private async write({ records, attempts }: Batch): Promise<void> {
    if (Object.keys(attempts).length > 0) {
      await this.openStorage(ATTEMPTS_STORE).setMany(attempts);
    }
    await this.openStorage(RECORDS_STORE).setMany(records);
    for (const [key, text] of Object.entries(records)) {
      if (text === TOMBSTONE) {
        this.tombstones.add(key);
      } else {
        this.tombstones.delete(key);
      }
    }
  }

  private async remove(keys: string[]): Promise<void> {
    for (const chunk of inChunks(keys)) {
      await this.openStorage(RECORDS_STORE).removeMany(chunk);
    }
  }

  private async wipe(): Promise<void> {
    const keys = await this.openStorage(RECORDS_STORE).getAllKeys();
    await this.remove(keys.filter(key => !KEPT_BY_RESET.includes(key)));
    await this.openStorage(ATTEMPTS_STORE).clear();
    await this.remove([RESET_KEY]);
    this.owesWipe = false;
  }
}
