import { useState } from 'react';

/**
 * For a tap that starts heavy work. The flag is drawn first, the work starts
 * after that frame, and further taps are ignored until it ends.
 */
export function useAcknowledged(work: () => unknown): [boolean, () => void] {
  const [busy, setBusy] = useState(false);
  async function start(): Promise<void> {
    setBusy(true);
    await new Promise<void>(resolve =>
      requestAnimationFrame(() => setTimeout(resolve, 0)),
    );
    try {
      await work();
    } finally {
      setBusy(false);
    }
  }
  return [busy, () => busy || start()];
}
