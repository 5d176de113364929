import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { SetSheet } from '../editor/liveSheet';
import { useDisplay } from '../useDisplay';
import { useLayouts } from '../useLayouts';
import { SplitsCard } from './SplitsCard';
import { TilesPage } from './TilesPage';

interface IntervalsPageProps {
  setSheet: SetSheet;
}

export function IntervalsPage({ setSheet }: IntervalsPageProps): ReactElement {
  const { isLandscape } = useDisplay();
  const tileCount = useLayouts().tiles.intervals.length;
  const portraitShare = tileCount > 2 ? styles.twoTileRows : styles.oneTileRow;
  return (
    <View style={[styles.page, isLandscape && styles.landscapePage]}>
      {tileCount > 0 && (
        <View style={isLandscape ? styles.twoTileRows : portraitShare}>
          <TilesPage page="intervals" setSheet={setSheet} />
        </View>
      )}
      <View style={styles.table}>
        <SplitsCard onChangeStep={() => setSheet({ type: 'intervalStep' })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.gap },
  landscapePage: { flexDirection: 'row' },
  oneTileRow: { flex: 1, minHeight: 76 },
  twoTileRows: { flex: 2 },
  table: { flex: 4 },
});
