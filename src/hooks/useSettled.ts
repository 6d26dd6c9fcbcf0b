import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** False just after `id` changes, while a tap may be a double tap's second half. */
export function useSettled(id: string): boolean {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(id), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return settledId === id;
}
