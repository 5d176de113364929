import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

/** `light` is for a step, `medium` for a commit and `success` for a finish. */
export type HapticType = 'light' | 'medium' | 'success';

interface HapticsTrigger {
  trigger(type: HapticType): void;
}

const HapticsContext = createContext<HapticsTrigger>({ trigger: () => undefined });

interface HapticsProviderProps {
  haptics: HapticsTrigger;
  children: ReactNode;
}

export function HapticsProvider({ haptics, children }: HapticsProviderProps): ReactElement {
  return <HapticsContext value={haptics}>{children}</HapticsContext>;
}

export function useHaptics(): HapticsTrigger {
  return useContext(HapticsContext);
}
