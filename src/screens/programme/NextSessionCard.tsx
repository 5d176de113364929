import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Label, NumberText } from '../../components';
import { buildSteps } from '../../domain/plan';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { PlanProfile } from '../shared/plans/PlanProfile';
import { usePlanMachineType } from '../shared/plans/usePlanMachineType';
import { usePlanText } from '../shared/plans/usePlanText';
import type { SessionCardProps } from './SessionRow';

export function NextSessionCard({
  entry: { session, plan },
  onOpen,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const machineType = usePlanMachineType();
  const { formatTitle } = usePlanText();
  const pace = plan.intervals[0].targetPace500Tenths;
  return (
    <Card tone="accent" aria-label={t('programme.upNext')} style={styles.card}>
      <View style={styles.text}>
        <Label color="accent">{t('programme.upNext')}</Label>
        <AppText variant="title">{formatTitle(plan)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`programme.purposes.${session.purpose}`)}
        </AppText>
      </View>
      <PlanProfile steps={buildSteps(plan)} height={42} />
      <View style={styles.footer}>
        {pace === null ? (
          <AppText variant="heading">{t(`programme.intensities.${session.intensity}`)}</AppText>
        ) : (
          <NumberText
            value={format.formatPace(pace, machineType)}
            unit={format.getPaceUnitLabel(machineType)}
            size={30}
          />
        )}
        <Button label={t('programme.open')} onPress={onOpen} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
