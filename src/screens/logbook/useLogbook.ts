import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../components';
import type { LogbookState, LogbookStore } from '../../stores/logbookStore';
import { useStores } from '../../stores/StoresContext';

export function useLogbookState(): LogbookState {
  return useStore(useStores().logbook);
}

/** Returns a function that runs an action of the store and tells the user if it fails. */
export function useLogbookAction(): (action: (logbook: LogbookStore) => Promise<void>) => void {
  const { logbook } = useStores();
  const { t } = useTranslation();
  const { showToast } = useToast();
  return action => {
    action(logbook).catch(() => showToast(t('common.saveError'), 'danger'));
  };
}
