import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tile } from '../../../domain/layouts';
import { useTheme } from '../../../theme';
import { useDisplay } from '../useDisplay';
import { ForceCurve } from './ForceCurve';
import { TileSurface, type TileProps } from './TileSurface';
import { TileText } from './TileText';
import { TileValue } from './TileValue';
import { useReading } from './useReading';

interface GroupCellProps extends TileProps {
  tile: Tile;
}

const LABEL_HEIGHT = 20;
/** In dp; they keep the values of a row at one size and small cells below large ones. */
const MAX_VALUE_HEIGHTS = { small: 32, large: 56 };
const MIN_WIDTH_FOR_LABEL_UNIT = 125;

/** A tile inside a frame of All data: a label over a value, without a card of its own. */
export function GroupCell({ tile, ...tileProps }: GroupCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { textScale } = useDisplay();
  const { shortLabel, labelUnit, description, value, widestValue, zoneIndex } = useReading(
    tile.metric,
  );
  const { width, height } = tileProps.frame;
  const box = { width, height: height - LABEL_HEIGHT * textScale };
  const valueBox = {
    width,
    height: Math.min(box.height, MAX_VALUE_HEIGHTS[tile.size] * textScale ** 2),
  };
  const zoneLabel = zoneIndex === null ? null : t('live.zoneShort', { number: zoneIndex + 1 });
  const labelSuffix = zoneLabel ?? (width >= MIN_WIDTH_FOR_LABEL_UNIT ? labelUnit : undefined);
  return (
    <TileSurface {...tileProps} description={description} style={styles.cell}>
      <TileText>{labelSuffix ? `${shortLabel} ${labelSuffix}` : shortLabel}</TileText>
      {tile.metric === 'forceCurve' ? (
        <ForceCurve box={box} />
      ) : (
        <TileValue
          box={valueBox}
          value={value}
          widestValue={widestValue}
          zoneColor={zoneIndex === null ? undefined : colors.zones[zoneIndex]}
        />
      )}
    </TileSurface>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', gap: 2 },
});
