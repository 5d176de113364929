import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Label } from '../../components';
import { PROGRAMMES } from '../../data/programmes';
import type { ProgrammeId } from '../../domain/programme';
import { spacing } from '../../theme';
import { WeeklyLoadChart } from './WeeklyLoadChart';

interface ProgrammeChooserProps {
  isSideBySide: boolean;
  onChoose(programmeId: ProgrammeId): void;
}

export function ProgrammeChooser({ isSideBySide, onChoose }: ProgrammeChooserProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={[styles.cards, isSideBySide && styles.row]}>
        {Object.values(PROGRAMMES).map(programme => {
          const name = t(`programme.names.${programme.id}`);
          return (
            <Card key={programme.id} aria-label={name} style={isSideBySide && styles.column}>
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
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('programme.chartKey')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  button: { marginTop: spacing.xs },
});
