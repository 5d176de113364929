import { useStore } from 'zustand';
import { useStores } from '../../../stores/StoresContext';
import { useLiveSelector } from '../useLiveSelector';
import { getLiveStatus, type LiveStatus } from './liveStatus';

export function useLiveStatus(): LiveStatus {
  const live = useLiveSelector(({ phase, isSaveFailing }) => ({ phase, isSaveFailing }));
  return useStore(useStores().connection, connection => getLiveStatus(connection, live));
}

/** True while no packets arrive, so that the displayed totals are the last ones received. */
export function useIsDataStale(): boolean {
  return useStore(
    useStores().connection,
    ({ status, isStatusOverdue }) => status !== 'connected' || isStatusOverdue,
  );
}
