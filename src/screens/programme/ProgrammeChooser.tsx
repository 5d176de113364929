import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Label } from '../../components';
import { PROGRAMMES } from '../../data/programmes';
import type { ProgrammeId } from '../../domain/programme';
import { spacing } from '../../theme';
import { WeeklyLoadChart } from './WeeklyLoadChart';

interface ProgrammeChooserProps {
  onChoose(programmeId: ProgrammeId): void;
}

export function ProgrammeChooser({ onChoose }: ProgrammeChooserProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {Object.values(PROGRAMMES).map(programme => {
        const name = t(`programme.names.${programme.id}`);
        return (
          <Card key={programme.id} aria-label={name}>
            <Label color="accent">
              {t('programme.size', {
                weeks: programme.weekCount,
                sessions: programme.sessions.length,
              })}
            </Label>
            <AppText variant="title">{name}</AppText>
            <AppText color="textSecondary">{t(`programme.descriptions.${programme.id}`)}</AppText>
            <WeeklyLoadChart programme={programme} />
            <Button
              label={t('programme.choose')}
              style={styles.button}
              onPress={() => onChoose(programme.id)}
            />
          </Card>
        );
      })}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('programme.chartKey')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
