import { groups, sum } from 'd3-array';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, MACHINE_ICONS } from '../../components';
import { useFormat } from '../../i18n/format';
import type { FileResult, ReadableFile } from '../../services/files/import/importFiles';
import {
  countActions,
  type FileAnswers,
  type FilePlan,
} from '../../services/files/import/importPlan';
import { spacing } from '../../theme';
import { COUNTED_ACTIONS } from '../shared/fileTasks/CountFigures';
import { joinFacts } from '../shared/joinFacts';
import { FileHeading } from './FileHeading';
import { MatchQuestions } from './MatchQuestions';
import { OriginQuestions } from './OriginQuestions';
import { useWorkoutCaption } from './useWorkoutCaption';

const MAX_LISTED_ROW_COUNT = 20;

interface FileCardProps {
  file: ReadableFile;
  plan: FilePlan;
  answers: FileAnswers;
  /** Undefined before the import. */
  status: FileResult['status'] | undefined;
  onAnswer(changes: FileAnswers): void;
}

function formatRowNumbers(rows: { rowNumber: number }[]): string {
  const listed = rows.slice(0, MAX_LISTED_ROW_COUNT).map(row => row.rowNumber);
  const unlistedCount = rows.length - listed.length;
  return listed.join(', ') + (unlistedCount > 0 ? ` (+${unlistedCount})` : '');
}

export function FileCard({ file, plan, answers, status, onAnswer }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDistance } = useFormat();
  const formatCaption = useWorkoutCaption();
  const { parsed } = file;
  const workouts = plan.workouts.map(({ detail }) => detail.workout);
  const singleWorkout = workouts.length === 1 ? workouts[0] : null;
  const counts = countActions([plan]);
  const isNotStored = status !== undefined && status !== 'stored';

  function describeContent(): string {
    if (singleWorkout !== null) {
      return formatCaption(
        singleWorkout,
        parsed.missing !== 'machineAndDate' || answers.localDate !== undefined,
      );
    }
    if (workouts.length === 0) {
      return t('files.import.noWorkouts');
    }
    return joinFacts([
      t('files.import.workoutTotal', { total: formatNumber(workouts.length) }),
      formatDistance(sum(workouts, workout => workout.distanceM)),
    ]);
  }

  return (
    <Card aria-label={file.name}>
      <FileHeading
        icon={singleWorkout === null ? CalendarRange : MACHINE_ICONS[singleWorkout.machineType]}
        tone={isNotStored || !plan.isReady ? 'warning' : 'accent'}
        name={file.name}
        caption={describeContent()}
      />
      {isNotStored && <AppText color="warning">{t(`files.statuses.${status}`)}</AppText>}
      {!isNotStored && workouts.length > 0 && (
        <View style={styles.chips}>
          {status === 'stored' && counts.add + counts.enrich > 0 && (
            <Chip icon={Check} tone="success" label={t('files.statuses.stored')} />
          )}
          {!plan.isReady && <Chip tone="warning" label={t('files.questions.needsAnswer')} />}
          {COUNTED_ACTIONS.filter(action => counts[action] > 0).map(action => {
            const label = t(`files.counts.${action}`);
            const total = formatNumber(counts[action]);
            return (
              <Chip
                key={action}
                tone={action === 'skip' ? 'textSecondary' : 'textPrimary'}
                label={singleWorkout ? label : t('files.counts.figure', { label, total })}
              />
            );
          })}
        </View>
      )}
      {groups(parsed.skippedRows, row => row.reason).map(([reason, rows]) => (
        <AppText key={reason} variant="caption" color="warning">
          {t(`files.skipped.${reason}`, { rows: formatRowNumbers(rows) })}
        </AppText>
      ))}
      {singleWorkout?.includesRest && counts.add > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('files.import.includesRest')}
        </AppText>
      )}
      {status === undefined && (
        <>
          <OriginQuestions question={plan.question} answers={answers} onAnswer={onAnswer} />
          <MatchQuestions plan={plan} answers={answers} onAnswer={onAnswer} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
