import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useStore(useStores().settings, select);
}
