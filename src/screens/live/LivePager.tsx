import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../components';
import { LIVE_PAGES, type LivePage } from '../../domain/layouts';
import type { PagerHandle } from '../../services/platform/Pager';
import { useStores } from '../../stores/StoresContext';
import type { SetSheet } from './editor/liveSheet';
import { AllDataPage } from './pages/AllDataPage';
import { ChartsPage } from './pages/ChartsPage';
import { IntervalsPage } from './pages/IntervalsPage';
import { TilesPage } from './pages/TilesPage';
import { PageVisibilityContext } from './useLiveSelector';

interface LivePagerProps {
  selectedPage: LivePage;
  onPageSelected(page: LivePage): void;
  setSheet: SetSheet;
  /** Space in dp at both sides of each page. */
  gutter: number;
  ref: Ref<PagerHandle>;
}

export function LivePager({
  selectedPage,
  onPageSelected,
  setSheet,
  gutter,
  ref,
}: LivePagerProps): ReactElement {
  const { t } = useTranslation();
  const { Pager } = useStores().services;
  const isFocused = useIsFocused();
  const isRightToLeft = useDirection() === 'rtl';
  const selectedIndex = LIVE_PAGES.indexOf(selectedPage);
  const [initialPageIndex] = useState(selectedIndex);
  // A touch may become a swipe, which must reveal a page with current values.
  const [isTouched, setIsTouched] = useState(false);
  const visiblePageDistance = isTouched ? 1 : 0;

  const pageElements = useMemo<Record<LivePage, ReactElement>>(
    () => ({
      all: <AllDataPage setSheet={setSheet} />,
      essentials: <TilesPage page="essentials" setSheet={setSheet} />,
      intervals: <IntervalsPage setSheet={setSheet} />,
      custom: <TilesPage page="custom" setSheet={setSheet} />,
      charts: <ChartsPage />,
    }),
    [setSheet],
  );

  return (
    <View
      style={styles.fill}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <Pager
        ref={ref}
        initialPageIndex={initialPageIndex}
        isRightToLeft={isRightToLeft}
        onPageSelected={pageIndex => onPageSelected(LIVE_PAGES[pageIndex])}
      >
        {LIVE_PAGES.map((page, index) => (
          <View
            key={page}
            role="tabpanel"
            aria-label={t(`live.pages.${page}`)}
            aria-hidden={page !== selectedPage}
            style={[styles.fill, { paddingHorizontal: gutter }]}
          >
            <PageVisibilityContext
              value={isFocused && Math.abs(index - selectedIndex) <= visiblePageDistance}
            >
              {pageElements[page]}
            </PageVisibilityContext>
          </View>
        ))}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
