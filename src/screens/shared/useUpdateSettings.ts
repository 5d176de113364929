import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { Settings } from '../../domain/settings';
import { useStores } from '../../stores/StoresContext';

/** Returns a function that changes settings and tells the user if they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  const { t } = useTranslation();
  const { showToast } = useToast();
  return changes => {
    settings.update(changes).catch(() => showToast(t('common.saveError'), 'danger'));
  };
}
