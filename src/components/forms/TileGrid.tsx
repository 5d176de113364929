import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../common/Touchable';

interface TileGridProps {
  /** When defined, the tiles are the radio options of a group with this name. */
  label?: string;
  /** The default of 4 gives each tile a full touch target on any phone. */
  columnCount?: 2 | 4;
  children: ReactNode;
}

export interface GridTileProps {
  label: string;
  /** When defined, the tile is a radio option. The content of a selected tile must be `onAccent`. */
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

export function TileGrid({ label, columnCount = 4, children }: TileGridProps): ReactElement {
  const styles = useStyles();
  const cellStyle = { width: `${100 / columnCount}%` as const };
  return (
    <View
      role={label === undefined ? undefined : 'radiogroup'}
      aria-label={label}
      style={styles.grid}
    >
      {Children.map(children, tile => (
        <View style={[styles.cell, cellStyle]}>{tile}</View>
      ))}
    </View>
  );
}

export function GridTile({ label, isSelected, onPress, children }: GridTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      haptic="light"
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
