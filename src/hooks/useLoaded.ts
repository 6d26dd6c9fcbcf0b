import { useEffect, useState } from 'react';

export interface Loaded<Value> {
  value?: Value;
  failed?: boolean;
  retry(): void;
}

/** The result of `load`, which runs again whenever it changes. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    of: unknown;
    value?: Value;
    failed?: boolean;
  }>();

  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setResult({ of: load, value }),
      () => wanted && setResult({ of: load, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  return {
    ...(result?.of === load && result),
    retry() {
      setResult(undefined);
      setAttempt(attempt + 1);
    },
  };
}
