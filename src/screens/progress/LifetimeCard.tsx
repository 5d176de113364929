import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard, IconTile, Label, MACHINE_ICONS, NumberText } from '../../components';
import { sumVolumes, type Volume } from '../../domain/volume';
import type { MachineType } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { spacing, useWindowClass } from '../../theme';
import { VolumeCaption } from '../shared/progress/VolumeCaption';

interface LifetimeCardProps {
  months: Volume[];
  machineType: MachineType;
}

export function LifetimeCard({ months, machineType }: LifetimeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isNarrow } = useWindowClass();
  const total = sumVolumes(months);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.figures}>
        <Label color="textPrimary">{t('progress.lifetime')}</Label>
        <NumberText
          value={formatNumber(total.distanceM)}
          unit={t('common.units.m')}
          unitColor="textPrimary"
          size={38}
        />
        <VolumeCaption volume={total} color="textPrimary" />
      </View>
      {!isNarrow && <IconTile icon={MACHINE_ICONS[machineType]} size={56} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, gap: spacing.xs },
});
