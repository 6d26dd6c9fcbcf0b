import { useCallback, useEffect, useRef, useState } from 'react';
import { PurchaseFailure } from '../services/types';
import { type Loaded, useLoaded } from './useLoaded';
import { useServices } from './useServices';

type Errand = 'buy' | 'restore';

type Outcome =
  | PurchaseFailure['reason']
  | 'abandoned'
  | 'unknownCode'
  | 'nothingOwned'
  | 'unreachable';

export interface Purchase {
  online: boolean;
  price: Loaded<string | null>;
  /** The last trip to the store. Success shows as the Entitlement instead. */
  status: { errand: Errand; outcome: Outcome | 'waiting' | null } | null;
  buy(): void;
  restore(code: string): void;
  stopWaiting(): void;
}

export function usePurchase(): Purchase {
  const { network, purchase } = useServices();
  const [online, setOnline] = useState(true);
  const [status, setStatus] = useState<Purchase['status']>(null);
  const awaited = useRef<Promise<Outcome | null> | null>(null);
  const price = useLoaded(
    useCallback(
      async () => (online ? purchase.price() : null),
      [online, purchase],
    ),
  );

  useEffect(() => network.subscribe(setOnline), [network]);

  async function visitStore(
    errand: Errand,
    ask: () => Promise<Outcome | null>,
  ): Promise<void> {
    if (awaited.current) {
      return;
    }
    const reply = ask().catch(error =>
      error instanceof PurchaseFailure
        ? error.reason
        : ('unreachable' as const),
    );
    awaited.current = reply;
    setStatus({ errand, outcome: 'waiting' });
    const outcome = await reply;
    if (awaited.current === reply) {
      awaited.current = null;
      setStatus({ errand, outcome });
    }
  }

  return {
    online,
    price,
    status,
    buy: () => visitStore('buy', () => purchase.buyUnlock().then(() => null)),
    restore: code =>
      visitStore('restore', async () => {
        const refusal = code.trim() ? 'unknownCode' : 'nothingOwned';
        return (await purchase.restore(code)) ? null : refusal;
      }),
    stopWaiting() {
      awaited.current = null;
      setStatus(status && { ...status, outcome: 'abandoned' });
    },
  };
}
