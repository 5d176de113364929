import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedText, GridTile, TileGrid } from '../../components';
import type { ProgrammeProgress } from '../../db/programmeProgress';
import { radii, spacing, useTheme } from '../../theme';

interface WeekSelectorProps {
  sessions: ProgrammeProgress['sessions'];
  weekNumber: number;
  onChange(weekNumber: number): void;
}

/** A tile for each week, with a dot for each of its sessions that is filled once it is done. */
export function WeekSelector({ sessions, weekNumber, onChange }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TileGrid label={t('programme.weeks')}>
      {groups(sessions, ({ session }) => session.weekNumber).map(([number, weekSessions]) => {
        const label = t('programme.week', { number });
        const isSelected = number === weekNumber;
        const textColor = isSelected ? 'onAccent' : 'textSecondary';
        const pendingDot = { borderColor: colors[textColor] };
        const doneColor = isSelected ? colors.onAccent : colors.accent;
        const doneDot = { borderColor: doneColor, backgroundColor: doneColor };
        return (
          <GridTile
            key={number}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(number)}
          >
            <FittedText variant="captionStrong" color={textColor} align="center">
              {label}
            </FittedText>
            <View style={styles.dots}>
              {weekSessions.map(({ session, workout }) => (
                <View
                  key={session.id}
                  style={[styles.dot, workout === null ? pendingDot : doneDot]}
                />
              ))}
            </View>
          </GridTile>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, paddingVertical: 3 },
  dot: { width: 6, height: 6, borderWidth: 1, borderRadius: radii.round },
});
