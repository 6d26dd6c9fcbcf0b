import { NativeBilling } from '../../test/mocks/nativeBilling';
import {
  PLATFORMS,
  settle,
  startRuntime,
} from '../../test/mocks/nativeRuntime';
import type { PurchaseFailure, PurchaseService, Receipt } from './types';

const ORDER = 'GPA.1234-5678';
const RECEIPT = { orderId: ORDER };

describe.each(PLATFORMS)('the store purchase on %s', platform => {
  let store: NativeBilling;
  let service: PurchaseService;
  let keep: jest.Mock<Promise<void>, [Receipt]>;

  beforeEach(async () => {
    // The library logs each failure that it passes on.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    startRuntime(platform);
    store = new NativeBilling(platform);
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => store },
    }));
    service = (await import('./purchase')).createStorePurchase();
    keep = jest.fn().mockResolvedValue(undefined);
  });

  function launch(): Promise<void> {
    service.onUnlock(keep);
    return settle();
  }

  /** Gives the receipt, or the reason for the failure. */
  async function buy(storeAnswers?: () => void): Promise<Receipt | string> {
    const result = service
      .buyUnlock()
      .catch((failure: PurchaseFailure) => failure.reason);
    await settle();
    storeAnswers?.();
    await settle();
    return result;
  }

  it('keeps and finishes only a paid unlock at launch', async () => {
    store.own('unpaid', 'pending');
    store.own('other', 'purchased', 'another.product');
    store.own(ORDER);
    await launch();
    expect(keep.mock.calls).toEqual([[RECEIPT]]);
    expect(store.finished).toEqual([ORDER]);
  });

  it('catches up at the next request after an offline launch', async () => {
    store.own(ORDER);
    store.reachable = false;
    await launch();
    expect(await buy()).toBe('refused');
    await expect(service.restore('')).rejects.toThrow();
    await expect(service.price()).rejects.toThrow();
    store.reachable = true;
    expect(await service.price()).toBe('29,99 €');
    await settle();
    expect(store.finished).toEqual([ORDER]);
  });

  it('repeats a look-up that failed at launch', async () => {
    store.own(ORDER);
    jest.spyOn(store, 'getAvailablePurchases').mockRejectedValueOnce('down');
    await launch();
    await service.price();
    await settle();
    expect(store.finished).toEqual([ORDER]);
  });

  describe('after launch', () => {
    beforeEach(launch);

    it('has no price for a product that the store lacks', async () => {
      store.products = [];
      await expect(service.price()).rejects.toThrow('no price');
    });

    it('resolves a buy at once and finishes it only when saved', async () => {
      let saved = (): void => {};
      keep.mockReturnValue(new Promise(resolve => (saved = resolve)));
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
      expect(keep.mock.calls).toEqual([[RECEIPT]]);
      expect(store.finished).toEqual([]);
      saved();
      await settle();
      expect(store.finished).toEqual([ORDER]);
      expect(await service.restore('')).toEqual(RECEIPT);
    });

    it('leaves a purchase unfinished when saving fails', async () => {
      keep.mockRejectedValue(new Error('disk full'));
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
      expect(store.finished).toEqual([]);
    });

    it.each([
      ['user-cancelled', 'cancelled'],
      ['pending', 'pending'],
      ['deferred-payment', 'pending'],
      ['purchase-error', 'refused'],
      ['already-owned', 'refused'],
    ])('reports %s as %s and allows another try', async (code, reason) => {
      expect(await buy(() => store.fail(code))).toBe(reason);
      expect(keep).not.toHaveBeenCalled();
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
    });

    it.each([
      ['pending', 'pending'],
      ['unknown', 'refused'],
    ] as const)('unlocks a %s order only when paid', async (state, reason) => {
      expect(await buy(() => store.report(ORDER, state))).toBe(reason);
      expect(await buy(() => store.fail('already-owned'))).toBe(reason);
      expect(await service.restore('')).toBeNull();
      expect(keep).not.toHaveBeenCalled();
      store.report(ORDER);
      await settle();
      expect(keep.mock.calls).toEqual([[RECEIPT]]);
      expect(store.finished).toEqual([ORDER]);
    });

    it('refuses when the request throws', async () => {
      jest.spyOn(store, 'requestPurchase').mockRejectedValue(new Error('down'));
      expect(await buy()).toBe('refused');
    });

    it('unlocks with the earlier order when already owned', async () => {
      store.own(ORDER);
      expect(await buy(() => store.fail('already-owned'))).toEqual(RECEIPT);
      expect(keep.mock.calls).toEqual([[RECEIPT]]);
    });

    it('ends a buy that repeats a known transaction', async () => {
      store.report(ORDER);
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
    });

    it('keeps waiting when another product is reported', async () => {
      const result = await buy(() => {
        store.report('other', 'purchased', 'another.product');
        store.fail('user-cancelled');
      });
      expect(result).toBe('cancelled');
      expect(keep).not.toHaveBeenCalled();
    });

    it('opens one checkout for two overlapping buys', async () => {
      const first = service.buyUnlock();
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
      expect(await first).toEqual(RECEIPT);
      expect(store.requested).toEqual(['app.cometry.unlock']);
    });

    it('buys after the store has dropped the connection', async () => {
      store.disconnect();
      expect(await buy(() => store.report(ORDER))).toEqual(RECEIPT);
    });

    it.each(['', '  ', ' gpa.1234-5678 '])(
      'restores with the code "%s" without waiting for the save',
      async code => {
        keep.mockReturnValue(new Promise(() => {}));
        store.own(ORDER);
        expect(await service.restore(code)).toEqual(RECEIPT);
        await settle();
        expect(keep.mock.calls).toEqual([[RECEIPT]]);
        expect(store.finished).toEqual([]);
      },
    );

    it('does not recognise a code that the account lacks', async () => {
      expect(await service.restore(ORDER)).toBeNull();
      store.own(ORDER);
      expect(await service.restore('GPA.1234')).toBeNull();
      expect(keep).not.toHaveBeenCalled();
    });
  });
});
