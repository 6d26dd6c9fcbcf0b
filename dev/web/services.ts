import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { bundledContent } from '../../src/catalogue/bundled';
import { createCatalogue } from '../../src/catalogue/catalogue';
import { deviceClock } from '../../src/services/clock';
import { haptic } from '../../src/services/haptics';
import type { Services } from '../../src/services/types';
import { createPurchaseStandIn } from '../standIns/purchase';
import { changeConditions, conditions, watch } from './conditions';

function fillable(storage: AsyncStorage): AsyncStorage {
  const refuse = (): Promise<void> =>
    Promise.reject(new Error('The storage is full'));
  return new Proxy(storage, {
    get: (target, method: keyof AsyncStorage) =>
      conditions.storageFull && method.startsWith('set')
        ? refuse
        : target[method],
  });
}

export const purchase = createPurchaseStandIn({
  get: () => conditions.ownedOrder,
  set: ownedOrder => changeConditions({ ownedOrder }),
});
Object.defineProperty(purchase, 'ending', { get: () => conditions.ending });

const mayNotify = async (): Promise<boolean> => !conditions.notificationsDenied;

export const services: Services = {
  catalogue: createCatalogue(bundledContent),
  purchase,
  haptic,
  random: Math.random,
  openStorage: name => fillable(createAsyncStorage(name)),
  share: async shared => changeConditions({ shared }),
  clock: {
    now: () => addDays(deviceClock.now(), conditions.daysAhead),
    subscribe(listener) {
      const stops = [
        deviceClock.subscribe(listener),
        watch(['daysAhead', 'notificationsDenied'], () =>
          listener('foreground'),
        ),
      ];
      return () => stops.forEach(stop => stop());
    },
  },
  network: {
    subscribe(listener) {
      const tell = (): void =>
        listener(navigator.onLine && !conditions.offline);
      const watching = new AbortController();
      addEventListener('online', tell, watching);
      addEventListener('offline', tell, watching);
      watching.signal.onabort = watch(['offline'], tell);
      tell();
      return () => watching.abort();
    },
  },
  reminders: {
    isAllowed: mayNotify,
    askPermission: mayNotify,
    schedule: async first =>
      changeConditions({ reminder: first.toLocaleString() }),
    cancel: async () => changeConditions({ reminder: '' }),
  },
};
