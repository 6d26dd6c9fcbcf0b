import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import { PurchaseFailure, type PurchaseService, type Receipt } from './types';

const PRODUCT_ID = 'app.cometry.unlock';

function isUnlock({ productId, purchaseState }: Purchase): boolean {
  return productId === PRODUCT_ID && purchaseState === 'purchased';
}

function failureFor(code: ErrorCode | undefined): PurchaseFailure {
  switch (code) {
    case ErrorCode.UserCancelled:
      return new PurchaseFailure('cancelled');
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return new PurchaseFailure('pending');
    default:
      return new PurchaseFailure('refused');
  }
}

export function createStorePurchase(): PurchaseService {
  let keep: ((receipt: Receipt) => Promise<void>) | undefined;
  let recovery: Promise<void> | undefined;
  let checkout: Promise<Receipt> | undefined;
  let outcome:
    | { resolve(purchase: Purchase): void; reject(error: unknown): void }
    | undefined;

  function deliver(purchase: Purchase): Receipt {
    const receipt = { orderId: purchase.id };
    keep?.(receipt)
      .then(() => finishTransaction({ purchase, isConsumable: false }))
      .catch(() => {
        // The store keeps an unfinished purchase for the next launch.
      });
    return receipt;
  }

  /** Precedes every request, because Android drops its connection silently. */
  async function connect(): Promise<void> {
    if (!(await initConnection())) {
      throw new Error('The store is unavailable');
    }
    recovery ??= getAvailablePurchases().then(
      owned => owned.filter(isUnlock).forEach(deliver),
      () => {
        recovery = undefined;
      },
    );
  }

  async function order(): Promise<Purchase> {
    await connect();
    return new Promise((resolve, reject) => {
      outcome = { resolve, reject };
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      }).catch(reject);
    });
  }

  async function earlierOrder(): Promise<Purchase | undefined> {
    const owned = await getAvailablePurchases();
    owned.filter(isUnlock).forEach(deliver);
    return owned.find(({ productId }) => productId === PRODUCT_ID);
  }

  async function buy(): Promise<Receipt> {
    const purchase = await order().catch(({ code }: { code?: ErrorCode }) => {
      if (code !== ErrorCode.AlreadyOwned) {
        throw failureFor(code);
      }
      return earlierOrder().catch(() => undefined);
    });
    if (purchase && isUnlock(purchase)) {
      return { orderId: purchase.id };
    }
    throw new PurchaseFailure(
      purchase?.purchaseState === 'pending' ? 'pending' : 'refused',
    );
  }

  purchaseUpdatedListener(
    purchase => {
      if (isUnlock(purchase)) {
        deliver(purchase);
      }
      if (purchase.productId === PRODUCT_ID) {
        outcome?.resolve(purchase);
      }
    },
    // By default iOS reports a transaction once, so a repeat buy never ends.
    { dedupeTransactionIOS: false },
  );
  purchaseErrorListener(error => outcome?.reject(error));

  return {
    buyUnlock() {
      // Nothing cancels a request, so a second buy joins the one still out.
      checkout ??= buy().finally(() => {
        checkout = undefined;
      });
      return checkout;
    },

    async restore(code) {
      await connect();
      await restorePurchases();
      const typed = code.trim().toLowerCase();
      const purchase = (await getAvailablePurchases())
        .filter(isUnlock)
        .find(({ id }) => typed === '' || id.toLowerCase() === typed);
      return purchase ? deliver(purchase) : null;
    },

    async price() {
      await connect();
      const products = await fetchProducts({
        skus: [PRODUCT_ID],
        type: 'in-app',
      });
      const price = products?.[0]?.displayPrice;
      if (!price) {
        throw new Error('The store gave no price');
      }
      return price;
    },

    onUnlock(listener) {
      keep = listener;
      connect().catch(() => {
        // Study needs no store, and the next request connects again.
      });
    },
  };
}
