import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useToast } from '../../components';
import { LIVE_PAGES, type LivePage } from '../../domain/layouts';
import type { PagerHandle } from '../../services/platform/Pager';
import { useStores } from '../../stores/StoresContext';
import { createThemedStyles, spacing } from '../../theme';
import type { LiveSheet } from './editor/liveSheet';
import { LiveSheets } from './editor/LiveSheets';
import { LiveHeader } from './LiveHeader';
import { LivePager } from './LivePager';
import { LiveStrips } from './LiveStrips';
import { PageIndicator } from './PageIndicator';
import { useDisplay } from './useDisplay';
import { useLiveSession } from './useLiveSession';

export function LiveScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useDisplay();
  const { layouts } = useStores();
  const page = useStore(layouts, state => state.lastPage);
  const pagerRef = useRef<PagerHandle>(null);
  const [sheet, setSheet] = useState<LiveSheet | null>(null);
  useLiveSession();

  function storePage(selectedPage: LivePage): void {
    layouts.selectPage(selectedPage).catch(() => showToast(t('common.saveError'), 'danger'));
  }

  function showPage(selectedPage: LivePage): void {
    storePage(selectedPage);
    pagerRef.current?.setPage(LIVE_PAGES.indexOf(selectedPage));
  }

  // Cut-outs do not mirror with the language, so both sides take the larger inset.
  const sideInset = Math.max(insets.left, insets.right);
  const gutter = sideInset > 0 ? spacing.xs : spacing.lg;
  const safeArea = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, isLandscape ? spacing.md : 0),
    paddingHorizontal: sideInset,
  };
  const indicator = <PageIndicator selectedPage={page} onSelectPage={showPage} />;
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        <LiveHeader page={page} setSheet={setSheet}>
          {isLandscape && indicator}
        </LiveHeader>
        <LiveStrips page={page} />
      </View>
      <LivePager
        ref={pagerRef}
        selectedPage={page}
        onPageSelected={storePage}
        setSheet={setSheet}
        gutter={gutter}
      />
      {!isLandscape && indicator}
      {sheet !== null && <LiveSheets sheet={sheet} setSheet={setSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.sm, paddingBottom: spacing.gap },
}));
