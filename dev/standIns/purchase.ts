import {
  PurchaseFailure,
  type PurchaseService,
  type Receipt,
} from '../../src/services/types';

export const PURCHASE_ENDINGS = [
  'approve',
  'refuse',
  'cancel',
  'slow',
  'pending',
  'noPrice',
] as const;

export interface PurchaseStandIn extends PurchaseService {
  ending: (typeof PURCHASE_ENDINGS)[number];
  /** Completes a slow or pending purchase, if there is one. */
  completeWaiting(): void;
}

/** The order that the store account owns. It outlives the app's own data. */
interface StoreAccount {
  get(): string | null;
  set(orderId: string): void;
}

const PRICE = '$29.99';
const ORDER_ID = 'PREVIEW-1234-5678';

function createMemoryAccount(): StoreAccount {
  let owned: string | null = null;
  return {
    get: () => owned,
    set(orderId) {
      owned = orderId;
    },
  };
}

export function createPurchaseStandIn(
  account: StoreAccount = createMemoryAccount(),
): PurchaseStandIn {
  let keep: ((receipt: Receipt) => Promise<void>) | undefined;
  const waiting: Array<(receipt: Receipt) => void> = [];

  function deliver(orderId: string): Receipt {
    account.set(orderId);
    keep?.({ orderId }).catch(() => {
      // The account owns the order, so Restore still finds it.
    });
    return { orderId };
  }

  const standIn: PurchaseStandIn = {
    ending: 'approve',

    buyUnlock: () =>
      new Promise((resolve, reject) => {
        switch (standIn.ending) {
          case 'approve':
            resolve(deliver(ORDER_ID));
            break;
          case 'slow':
            waiting.push(resolve);
            break;
          case 'pending':
            waiting.push(resolve);
            reject(new PurchaseFailure('pending'));
            break;
          case 'cancel':
            reject(new PurchaseFailure('cancelled'));
            break;
          case 'refuse':
          case 'noPrice':
            reject(new PurchaseFailure('refused'));
        }
      }),

    completeWaiting() {
      if (waiting.length > 0) {
        const receipt = deliver(ORDER_ID);
        waiting.splice(0).forEach(resolve => resolve(receipt));
      }
    },

    async restore(code) {
      const owned = account.get();
      const typed = code.trim().toLowerCase();
      return owned && (typed === '' || typed === owned.toLowerCase())
        ? deliver(owned)
        : null;
    },

    async price() {
      if (standIn.ending === 'noPrice') {
        throw new Error('The store gave no price');
      }
      return PRICE;
    },

    onUnlock(listener) {
      keep = listener;
    },
  };
  return standIn;
}
