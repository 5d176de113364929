import { useStore } from 'zustand';
import type { MachineType } from '../../../domain/workout';
import { useStores } from '../../../stores/StoresContext';

/** A plan fits every machine, so its paces are shown for the one last used. */
export function usePlanMachineType(): MachineType {
  return useStore(useStores().connection, state => state.machineType) ?? 'rower';
}
