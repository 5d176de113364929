import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

const PREVIEW_ZONE_INDEX = 4;

/** A miniature of the Essentials page in the surrounding theme. */
export function ThemePreview(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.chip} />
      <View style={[styles.tile, styles.mainTile]}>
        <View style={styles.label} />
        <View style={styles.mainValue} />
      </View>
      <View style={styles.row}>
        <View style={styles.tile}>
          <View style={styles.value} />
        </View>
        <View style={[styles.tile, styles.zoneTile]}>
          <View style={[styles.value, styles.zoneValue]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    height: 96,
    gap: spacing.xs,
    padding: 7,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  chip: { width: '35%', height: 6, borderRadius: 3, backgroundColor: colors.accent },
  row: { height: 28, flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: 5,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  mainTile: { justifyContent: 'space-evenly', paddingVertical: 0 },
  zoneTile: { backgroundColor: colors.zoneFills[PREVIEW_ZONE_INDEX] },
  label: { width: '35%', height: 3, borderRadius: 2, backgroundColor: colors.textSecondary },
  mainValue: { width: '80%', height: 13, borderRadius: 4, backgroundColor: colors.textPrimary },
  value: { width: '80%', height: 8, borderRadius: 3, backgroundColor: colors.accent },
  zoneValue: { backgroundColor: colors.onZoneFill },
}));
