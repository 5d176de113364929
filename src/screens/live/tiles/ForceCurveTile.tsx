import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MISSING_VALUE } from '../../../i18n/format';
import { ForceCurve } from './ForceCurve';
import { TileCard } from './TileCard';
import type { TileProps } from './TileSurface';
import { TileText } from './TileText';
import { useReading } from './useReading';

const MIN_WIDTH_FOR_PEAK = 240;

export function ForceCurveTile(tileProps: TileProps): ReactElement {
  const { t } = useTranslation();
  const { label, description, value } = useReading('forceCurve');
  const hasPeak = value.text !== MISSING_VALUE && tileProps.frame.width >= MIN_WIDTH_FOR_PEAK;
  return (
    <TileCard
      {...tileProps}
      isCentered
      description={description}
      label={label}
      badge={hasPeak && <TileText>{t('live.forceCurve.peak', { force: value.text })}</TileText>}
    >
      {box => <ForceCurve box={box} />}
    </TileCard>
  );
}
