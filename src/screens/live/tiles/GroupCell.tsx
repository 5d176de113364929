import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '../../../domain/layouts';
import { spacing, useTheme } from '../../../theme';
import { useDisplay } from '../useDisplay';
import { ForceCurve } from './ForceCurve';
import { fitLabel } from './labelFit';
import { TileSurface, type TileProps } from './TileSurface';
import { TileText } from './TileText';
import { TileValue } from './TileValue';
import { useReading } from './useReading';

interface GroupCellProps extends TileProps {
  tile: Tile;
}

/** In dp; they keep the values of a row at one size and small cells below large ones. */
const MAX_VALUE_HEIGHTS = { small: 32, large: 48 };
const MIN_WIDTH_FOR_LABEL_UNIT = 120;
const MIN_WIDTH_FOR_HEART_RATE_UNIT = 85;

/** A tile inside a frame of All data: a label over a value, without a card of its own. */
export function GroupCell({ tile, ...tileProps }: GroupCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { deviceScale, textScale } = useDisplay();
  const { shortLabel, labelUnit, description, value, widestValue, zoneIndex } = useReading(
    tile.metric,
  );
  const width = tileProps.frame.width - spacing.sm;
  const zoneLabel = zoneIndex === null ? undefined : t('live.zoneShort', { number: zoneIndex + 1 });
  // In a narrow cell the heart rate's unit moves up, because it is as wide as the digits.
  const hasUnitInLabel = tile.metric === 'heartRate' && width < MIN_WIDTH_FOR_HEART_RATE_UNIT;
  const labelParts = hasUnitInLabel
    ? [zoneLabel ?? shortLabel, value.unit]
    : [shortLabel, zoneLabel, width >= MIN_WIDTH_FOR_LABEL_UNIT ? labelUnit : undefined];
  const label = labelParts.filter(part => part !== undefined).join(' ');
  const fit = fitLabel(label, tileProps.frame.width - spacing.xs, 'caption', textScale);
  const box = { width, height: tileProps.frame.height - fit.height };
  const valueBox = {
    width,
    height: Math.min(box.height, MAX_VALUE_HEIGHTS[tile.size] * deviceScale * textScale),
  };
  return (
    <TileSurface {...tileProps} description={description} style={styles.cell}>
      <TileText
        variant={fit.variant}
        numberOfLines={fit.lineCount}
        style={{ minHeight: fit.height, fontSize: fit.fontSize }}
      >
        {label}
      </TileText>
      {tile.metric === 'forceCurve' ? (
        <ForceCurve box={box} />
      ) : (
        <View style={[styles.value, valueBox]}>
          <TileValue
            box={valueBox}
            value={hasUnitInLabel ? { ...value, unit: '' } : value}
            widestValue={widestValue}
            zoneColor={zoneIndex === null ? undefined : colors.zones[zoneIndex]}
          />
        </View>
      )}
    </TileSurface>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  value: { justifyContent: 'flex-end' },
});
