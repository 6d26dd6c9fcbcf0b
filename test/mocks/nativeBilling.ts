import type { PurchaseState } from 'react-native-iap';
import type { PhonePlatform } from './nativeRuntime';

const PRODUCT = {
  id: 'app.cometry.unlock',
  title: 'Unlock',
  description: 'Every course',
  type: 'in-app',
  displayPrice: '29,99 €',
};

interface Order {
  id: string;
  purchaseToken: string;
}

/** The native half of react-native-iap, and the store account behind it. */
export class NativeBilling {
  reachable = true;
  products = [PRODUCT];
  readonly requested: string[] = [];
  readonly finished: string[] = [];

  private connected = false;
  private readonly orders = new Map<string, Order>();
  private readonly reported = new Set<string>();
  private readonly updateListeners: Array<(order: Order) => void> = [];
  private readonly errorListeners: Array<(error: object) => void> = [];

  constructor(private readonly platform: PhonePlatform) {}

  /** Puts an order on the account without telling the app. */
  own(
    id: string,
    purchaseState: PurchaseState = 'purchased',
    productId: string = PRODUCT.id,
  ): Order {
    const order = {
      id,
      productId,
      purchaseState,
      transactionId: id,
      purchaseToken: `token-${id}`,
      store: this.platform === 'ios' ? 'apple' : 'google',
      transactionDate: 0,
      quantity: 1,
      isAutoRenewing: false,
    };
    this.orders.set(id, order);
    return order;
  }

  report(...details: Parameters<NativeBilling['own']>): void {
    const order = this.own(...details);
    this.updateListeners.forEach(listener => listener(order));
    this.reported.add(order.id);
  }

  fail(code: string): void {
    this.errorListeners.forEach(listener => listener({ code, message: code }));
  }

  disconnect(): void {
    this.connected = false;
  }

  addPurchaseUpdatedListener(
    listener: (order: Order) => void,
    { dedupeTransactionIOS = true } = {},
  ): number {
    const once = this.platform === 'ios' && dedupeTransactionIOS;
    return this.updateListeners.push(order => {
      if (!once || !this.reported.has(order.id)) {
        listener(order);
      }
    });
  }

  addPurchaseErrorListener(listener: (error: object) => void): void {
    this.errorListeners.push(listener);
  }

  /** Android fails by throwing; iOS tells the listener and answers false. */
  async initConnection(): Promise<boolean> {
    this.connected = this.reachable;
    if (!this.connected) {
      if (this.platform === 'android') {
        throw new Error(JSON.stringify({ code: 'init-connection' }));
      }
      this.fail('init-connection');
    }
    return this.connected;
  }

  async fetchProducts(skus: string[]): Promise<object[]> {
    return this.products
      .filter(({ id }) => skus.includes(id))
      .map(product => ({ ...product, platform: this.platform }));
  }

  /** Gives no outcome: that comes later, from `report` or `fail`. */
  async requestPurchase(request: {
    apple?: { sku: string };
    google?: { skus: string[] };
  }): Promise<[]> {
    if (request.apple) {
      this.requested.push(request.apple.sku);
    } else if (request.google && this.connected) {
      this.requested.push(...request.google.skus);
    } else {
      this.fail('not-prepared');
    }
    return [];
  }

  async getAvailablePurchases(options: {
    android?: { type: string };
  }): Promise<Order[]> {
    return options.android?.type === 'subs' ? [] : [...this.orders.values()];
  }

  async syncIOS(): Promise<boolean> {
    return this.reachable;
  }

  async finishTransaction({
    ios,
    android,
  }: {
    ios?: { transactionId: string };
    android?: { purchaseToken: string; isConsumable: boolean };
  }): Promise<boolean> {
    const order = [...this.orders.values()].find(
      ({ id, purchaseToken }) =>
        id === ios?.transactionId || purchaseToken === android?.purchaseToken,
    );
    if (!order || !this.reachable) {
      return false;
    }
    if (android?.isConsumable) {
      this.orders.delete(order.id);
    }
    this.finished.push(order.id);
    return true;
  }
}
