import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LivePage } from '../../domain/layouts';
import { spacing } from '../../theme';
import { GuidanceStrip, selectHasGuidance } from './guidance/GuidanceStrip';
import { StatusBanner } from './status/StatusBanner';
import { useLiveStatus } from './status/useLiveStatus';
import { useDisplay } from './useDisplay';
import { useLayouts } from './useLayouts';
import { useLiveSelector } from './useLiveSelector';

interface LiveStripsProps {
  page: LivePage;
}

/** The status banner and the guidance, stacked in portrait and side by side in landscape. */
export function LiveStrips({ page }: LiveStripsProps): ReactElement | null {
  const { isLandscape } = useDisplay();
  const { tiles } = useLayouts();
  const status = useLiveStatus();
  const hasGuidance = useLiveSelector(selectHasGuidance);
  const hasBanner = status !== 'recording';
  if (!hasBanner && !hasGuidance) {
    return null;
  }
  const largeTiles =
    page === 'essentials' || page === 'custom'
      ? tiles[page].filter(tile => tile.size === 'large')
      : [];
  const cellStyle = isLandscape && styles.column;
  return (
    <View style={[styles.strips, isLandscape && styles.row]}>
      {hasBanner && (
        <View style={cellStyle}>
          <StatusBanner status={status} />
        </View>
      )}
      {hasGuidance && (
        <View style={cellStyle}>
          <GuidanceStrip
            isWide={isLandscape && !hasBanner}
            isTargetInTile={largeTiles.some(tile => tile.metric === 'pace')}
            isRestInTile={largeTiles.length > 0}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
