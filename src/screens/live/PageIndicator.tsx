import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, Touchable } from '../../components';
import { LIVE_PAGES, type LivePage } from '../../domain/layouts';
import { createThemedStyles, sizes, spacing, tintColor } from '../../theme';

interface PageIndicatorProps {
  selectedPage: LivePage;
  onSelectPage(page: LivePage): void;
}

const TAB_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - TAB_HEIGHT) / 2;

/** A dot for each page; the selected page shows its name instead. */
export function PageIndicator({ selectedPage, onSelectPage }: PageIndicatorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {LIVE_PAGES.map(page => {
        const isSelected = page === selectedPage;
        return (
          <Touchable
            key={page}
            role="tab"
            aria-label={t(`live.pages.${page}`)}
            aria-selected={isSelected}
            haptic="light"
            hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
            onPress={() => onSelectPage(page)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {isSelected ? (
              <Label color="accent" numberOfLines={1}>
                {t(`live.pages.${page}`)}
              </Label>
            ) : (
              <View style={styles.dot} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexShrink: 1, justifyContent: 'center' },
  tab: {
    width: sizes.touchTarget,
    height: TAB_HEIGHT,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTab: {
    width: 'auto',
    minWidth: sizes.touchTarget,
    flexShrink: 0,
    paddingHorizontal: spacing.sm,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: tintColor(colors.textSecondary, 0.6),
  },
}));
