import { useState } from 'react';

/**
 * State that starts afresh when `id` changes. A `key` would do the same, but
 * it would also restart the WebViews below.
 */
export function useStateFor<Value>(
  id: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const [state, setState] = useState({ id, value: initial });
  return [
    state.id === id ? state.value : initial,
    value => setState({ id, value }),
  ];
}
