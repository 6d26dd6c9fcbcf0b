import { useState } from 'react';

/** Keeps a screen's record on show while the screen slides away without it. */
export function useLatest<Value>(value: Value): Value {
  const [latest, setLatest] = useState(value);
  if (value && value !== latest) {
    setLatest(value);
  }
  return value ?? latest;
}
