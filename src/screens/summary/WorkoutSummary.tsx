import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AfterFirstPaint,
  AppText,
  Button,
  Card,
  IconButton,
  Label,
  Screen,
} from '../../components';
import type { WorkoutWithSplits } from '../../db/history';
import { useFormat } from '../../i18n/format';
import { SyncCard } from '../logbook/SyncCard';
import { NewBestsCard } from '../progress/NewBestsCard';
import { ComparisonCard } from './ComparisonCard';
import { DetailsCard } from './DetailsCard';
import { GhostOutcomeCard } from './GhostOutcomeCard';
import { SampleSections } from './SampleSections';
import { SplitsCard } from './SplitsCard';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHero } from './SummaryHero';
import { SummarySheets, type SummarySheetName } from './SummarySheets';
import { WorkoutNotices } from './WorkoutNotices';
import { ZonesCard } from './ZonesCard';

export function WorkoutSummary({ workout, splits }: WorkoutWithSplits): ReactElement {
  const { t } = useTranslation();
  const { formatWorkoutTitle } = useFormat();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<SummarySheetName | null>(null);
  const title = formatWorkoutTitle(workout, splits);

  // The recorder owns a reopened workout's row, so nothing here may change or export it.
  if (workout.state === 'recording') {
    const liveButton = (
      <Button
        label={t('summary.notices.backToLive')}
        onPress={() => navigation.navigate('Live', undefined, { pop: true })}
      />
    );
    return (
      <Screen title={title} onBack={navigation.goBack} footer={liveButton}>
        <WorkoutNotices workout={workout} />
        <SummaryHero workout={workout} />
        <SplitsCard workout={workout} splits={splits} />
      </Screen>
    );
  }

  const hasNote = workout.note !== '';
  const footer = (
    <SummaryFooter
      hasNote={hasNote}
      onEditNote={() => setOpenSheet('note')}
      onExport={() => setOpenSheet('export')}
    />
  );
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('common.actions.more')}
      onPress={() => setOpenSheet('menu')}
    />
  );

  return (
    <>
      <Screen title={title} onBack={navigation.goBack} actions={menuButton} footer={footer}>
        <SummaryHero workout={workout} />
        <WorkoutNotices workout={workout} />
        {workout.ghost && <GhostOutcomeCard workout={workout} ghost={workout.ghost} />}
        <NewBestsCard workout={workout} />
        {hasNote && (
          <Card>
            <Label>{t('summary.note.label')}</Label>
            <AppText selectable>{workout.note}</AppText>
          </Card>
        )}
        <SplitsCard workout={workout} splits={splits} />
        <AfterFirstPaint>
          {workout.planId !== null && workout.state === 'complete' && (
            <ComparisonCard workout={workout} splits={splits} />
          )}
          <ZonesCard zoneSeconds={workout.zoneSeconds} />
          {workout.sampleCount > 0 && <SampleSections workout={workout} />}
          <DetailsCard workout={workout} />
          <SyncCard workout={workout} />
        </AfterFirstPaint>
      </Screen>
      <SummarySheets
        workout={workout}
        title={title}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
      />
    </>
  );
}
