import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../components';
import type { Layouts, TileGroup } from '../../domain/layouts';
import { useStores } from '../../stores/StoresContext';

export function useLayouts(): Layouts {
  return useStore(useStores().layouts, state => state.layouts);
}

/** Returns a function that applies new layouts, and reports a failure to store them. */
export function useSaveLayouts(): (layouts: Layouts) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const store = useStores().layouts;
  return layouts => {
    store.replaceLayouts(layouts).catch(() => showToast(t('common.saveError'), 'danger'));
  };
}

export function useGroupNames(): Record<TileGroup, string> {
  const { t } = useTranslation();
  return { ...t('live.groups', { returnObjects: true }), ...useLayouts().groupNames };
}
