import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  children: ReactNode;
  meanwhile?: ReactNode;
}

/** Mounts just after its screen has appeared, so that a tap is answered at once. */
export function Deferred({ children, meanwhile }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
