import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tile } from '../../../domain/layouts';
import { useTheme } from '../../../theme';
import { TileCard } from './TileCard';
import type { TileProps } from './TileSurface';
import { TileText } from './TileText';
import { TileValue } from './TileValue';
import { useReading } from './useReading';

interface MetricTileProps extends TileProps {
  tile: Tile;
}

export function MetricTile({ tile, ...tileProps }: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, labelUnit, description, value, widestValue, zoneIndex } = useReading(tile.metric);
  const zoneFill = zoneIndex === null ? undefined : colors.zoneFills[zoneIndex];
  const color = zoneIndex === null ? undefined : 'onZoneFill';
  return (
    <TileCard
      {...tileProps}
      description={description}
      label={label}
      labelUnit={labelUnit}
      labelColor={color}
      isCentered={tile.size === 'large'}
      surface={zoneFill ? { backgroundColor: zoneFill, borderColor: zoneFill } : undefined}
      badge={
        zoneIndex !== null && (
          <TileText variant="captionStrong" color={color}>
            {t('live.zoneShort', { number: zoneIndex + 1 })}
          </TileText>
        )
      }
    >
      {box => (
        <TileValue
          box={box}
          value={value}
          widestValue={widestValue}
          color={color}
          unitColor={color}
        />
      )}
    </TileCard>
  );
}
