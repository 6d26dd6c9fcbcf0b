import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Catalogue } from '../catalogue/catalogue';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** Calls back on return to the foreground, and as each minute starts. */
  subscribe(listener: (cause: 'foreground' | 'minute') => void): Unsubscribe;
}

export interface Receipt {
  orderId: string;
}

/** Why a purchase did not complete. `pending` may still succeed later. */
export class PurchaseFailure extends Error {
  constructor(readonly reason: 'cancelled' | 'pending' | 'refused') {
    super(`Purchase ${reason}`);
  }
}

export interface PurchaseService {
  /** Rejects with a `PurchaseFailure`. */
  buyUnlock(): Promise<Receipt>;
  /** A blank code restores any unlock that the store account owns. */
  restore(code: string): Promise<Receipt | null>;
  /** The store's localized price. Rejects when the store gives none. */
  price(): Promise<string>;
  /**
   * Called once, at launch. `keep` hears of every completed purchase, however
   * late, and the transaction is finished only after its promise resolves.
   */
  onUnlock(keep: (receipt: Receipt) => Promise<void>): void;
}

export interface ReminderText {
  channel: string;
  title: string;
  body: string;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Repeats daily from `first`, replacing any earlier reminder. */
  schedule(first: Date, text: ReminderText): Promise<void>;
  cancel(): Promise<void>;
}

export interface Network {
  /** Calls back with the state now, and at each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface Services {
  catalogue: Catalogue;
  clock: Clock;
  network: Network;
  purchase: PurchaseService;
  reminders: Reminders;
  openStorage(name: string): AsyncStorage;
  haptic(correct: boolean): void;
  /** Resolves when the sheet closes, used or dismissed. Rejects if it fails. */
  share(message: string): Promise<void>;
  /** From 0 up to 1. */
  random(): number;
}
