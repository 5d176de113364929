import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FittedText, HeroCard, IconButton, Label } from '../../components';
import type { ProgrammeProgress } from '../../db/programmeProgress';
import { listWeeks } from '../../domain/programme';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, spacing, tintColor, useWindowClass } from '../../theme';

interface ProgrammeHeroProps {
  progress: ProgrammeProgress;
  weekNumber: number;
  bestTimeTenths: number | null;
  onEditTime(): void;
}

export function ProgrammeHero({
  progress,
  weekNumber,
  bestTimeTenths,
  onEditTime,
}: ProgrammeHeroProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useWindowClass();
  const { programme, time2000Tenths, sessions } = progress;
  const doneIds = sessions
    .filter(({ workout }) => workout !== null)
    .map(({ session }) => session.id);
  const paceSource = time2000Tenths === bestTimeTenths ? 'fromBest' : 'fromTime';
  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={styles.text}>
          <Label color="textPrimary">
            {t('programme.weekOf', { number: weekNumber, total: programme.weekCount })}
          </Label>
          <FittedText variant={isNarrow ? 'title' : 'display'}>
            {t(`programme.names.${programme.id}`)}
          </FittedText>
          <AppText variant="caption">
            {time2000Tenths === null
              ? t('programme.paces.none')
              : t(`programme.paces.${paceSource}`, { time: format.formatDuration(time2000Tenths) })}
          </AppText>
        </View>
        <View style={styles.action}>
          <IconButton
            icon={Pencil}
            label={t('programme.paces.time')}
            variant="text"
            onPress={onEditTime}
          />
        </View>
      </View>
      <View aria-hidden style={styles.weeks}>
        {listWeeks(programme).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(({ id }) => (
              <View key={id} style={[styles.session, doneIds.includes(id) && styles.doneSession]} />
            ))}
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { flex: 1, gap: spacing.xs },
  action: { marginEnd: -spacing.gap, marginBottom: -spacing.md },
  weeks: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
  week: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: tintColor(colors.accent, 0.22),
  },
  session: { flex: 1 },
  doneSession: { backgroundColor: colors.accent },
}));
