import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard, Label, NumberText } from '../../components';
import { sumVolumes, type Volume } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { VolumeCaption } from '../shared/progress/VolumeCaption';

interface LifetimeCardProps {
  months: Volume[];
}

export function LifetimeCard({ months }: LifetimeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const total = sumVolumes(months);
  return (
    <HeroCard>
      <Label color="textPrimary">{t('progress.lifetime')}</Label>
      <NumberText
        value={formatNumber(total.distanceM)}
        unit={t('common.units.m')}
        unitColor="textPrimary"
        size={38}
      />
      <VolumeCaption volume={total} color="textPrimary" />
    </HeroCard>
  );
}
