import { createContext, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LiveState } from '../../services/recording/LiveState';
import { useStores } from '../../stores/StoresContext';

export const PageVisibilityContext = createContext(true);

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * Selects from the live state, and renders again only when the result differs in a shallow
 * comparison. On a page that is out of view, `select` is not called for new packets.
 */
export function useLiveSelector<Value>(select: (state: LiveState) => Value): Value {
  const { live } = useStores();
  const isVisible = useContext(PageVisibilityContext);
  const selectStable = useShallow(select);
  return useSyncExternalStore(isVisible ? live.subscribe : subscribeToNothing, () =>
    selectStable(live.getState()),
  );
}
