import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartMetric } from '../../../components';
import { spacing } from '../../../theme';
import { TileArea } from '../tiles/TileArea';
import { useDisplay } from '../useDisplay';
import { LiveChart } from './LiveChart';

const PORTRAIT_ROWS: ChartMetric[][] = [['pace'], ['power'], ['rate'], ['heartRate']];
const LANDSCAPE_ROWS: ChartMetric[][] = [
  ['pace', 'power'],
  ['rate', 'heartRate'],
];
const MIN_ROW_HEIGHT = 106;

export function ChartsPage(): ReactElement {
  const { isLandscape, textScale } = useDisplay();
  const rows = isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS;
  return (
    <TileArea getMinHeight={() => rows.length * MIN_ROW_HEIGHT * textScale}>
      {() => (
        <View style={styles.rows}>
          {rows.map(metrics => (
            <View key={metrics[0]} style={styles.row}>
              {metrics.map(metric => (
                <LiveChart key={metric} metric={metric} />
              ))}
            </View>
          ))}
        </View>
      )}
    </TileArea>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, gap: spacing.gap },
  row: { flex: 1, flexDirection: 'row', gap: spacing.gap },
});
