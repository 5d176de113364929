import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TileSize } from '../../../domain/layouts';
import { getTintedSurface, useTheme } from '../../../theme';
import { TargetBadge } from '../guidance/TargetBadge';
import { useTargetStatus } from '../guidance/useTargetStatus';
import { useLiveSelector } from '../useLiveSelector';
import { TileCard } from './TileCard';
import type { TileProps } from './TileSurface';
import { TileText } from './TileText';
import { TileValue } from './TileValue';
import { useQuantities, useReading } from './useReading';

interface PaceTileProps extends TileProps {
  size: TileSize;
}

const FOOTER_HEIGHT = 22;
const MIN_WIDTH_FOR_TARGET_TEXT = 260;

/** The current pace, coloured by the interval's target. A large tile adds the average. */
export function PaceTile({ size, ...tileProps }: PaceTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, labelUnit, description, value, widestValue } = useReading('pace');
  const { pace } = useQuantities();
  const target = useTargetStatus();
  const isLarge = size === 'large';
  const averagePace = useLiveSelector(({ guidance, metrics }) => {
    const tenths = guidance === null ? metrics.avgPace500Tenths : guidance.stepAvgPace500Tenths;
    return isLarge && tenths !== null ? pace.formatValue(tenths).text : null;
  });
  const average = averagePace !== null && (
    <TileText align="center">{t('live.average', { pace: averagePace })}</TileText>
  );
  return (
    <TileCard
      {...tileProps}
      description={target === null ? description : `${description}, ${target.description}`}
      label={label}
      labelUnit={labelUnit}
      isCentered={isLarge}
      surface={target?.tone && getTintedSurface(colors[target.tone])}
      badge={
        target && (
          <TargetBadge
            target={target}
            hasText={tileProps.frame.width >= MIN_WIDTH_FOR_TARGET_TEXT}
          />
        )
      }
      footer={isLarge ? { height: FOOTER_HEIGHT, content: average } : undefined}
    >
      {box => <TileValue box={box} value={value} widestValue={widestValue} color={target?.tone} />}
    </TileCard>
  );
}
