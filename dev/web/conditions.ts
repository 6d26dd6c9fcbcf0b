import { useSyncExternalStore } from 'react';
import type { PurchaseStandIn } from '../standIns/purchase';

/** The phone that the preview pretends to be. It outlasts a reload. */
export interface Conditions {
  daysAhead: number;
  offline: boolean;
  storageFull: boolean;
  notificationsDenied: boolean;
  ending: PurchaseStandIn['ending'];
  size: string;
  fontScale: number;
  ownedOrder: string | null;
  reminder: string;
  shared: string;
}

const KEY = 'preview';
const listeners = new Set<() => void>();

export let conditions: Conditions = {
  daysAhead: 0,
  offline: false,
  storageFull: false,
  notificationsDenied: false,
  ending: 'approve',
  size: '360×740',
  fontScale: 1,
  ownedOrder: null,
  reminder: '',
  shared: '',
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
};

export function changeConditions(change: Partial<Conditions>): void {
  conditions = { ...conditions, ...change };
  localStorage.setItem(KEY, JSON.stringify(conditions));
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function watch(
  names: (keyof Conditions)[],
  listener: () => void,
): () => void {
  let seen = conditions;
  return subscribe(() => {
    const changed = names.some(name => seen[name] !== conditions[name]);
    seen = conditions;
    if (changed) {
      listener();
    }
  });
}

export function useConditions(): Conditions {
  return useSyncExternalStore(subscribe, () => conditions);
}
