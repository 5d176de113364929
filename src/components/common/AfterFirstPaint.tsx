import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstPaintProps {
  children: ReactNode;
}

/** Mounts content that starts below the screen in a later render, which React can interrupt. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps): ReactNode {
  const isDue = useDeferredValue(true, false);
  return isDue ? children : null;
}
