import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, useToast } from '../../components';
import { getBestEffort } from '../../db/efforts';
import { restartProgramme, saveEnrolment } from '../../db/programme';
import type { SqlDatabase } from '../../db/SqlDatabase';
import { TIME_2000_RANGE_TENTHS, type ProgrammeId } from '../../domain/programme';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useProgrammeProgress } from '../shared/programme/useProgrammeProgress';
import { useHasTwoPanes } from '../shared/TwoPaneScreen';
import { EnrolledProgramme } from './EnrolledProgramme';
import { ProgrammeChooser } from './ProgrammeChooser';

/** Returns the best 2000 m on the rower, or null if there is none from which paces can derive. */
async function getBestTime2000Tenths(database: SqlDatabase): Promise<number | null> {
  const best = await getBestEffort(database, 'rower', '2000m');
  const { min, max } = TIME_2000_RANGE_TENTHS;
  return best !== null && best.timeTenths >= min && best.timeTenths <= max ? best.timeTenths : null;
}

export function ProgrammeScreen({ navigation }: ScreenProps<'Programme'>): ReactElement {
  const { t } = useTranslation();
  const { database } = useStores();
  const { showToast } = useToast();
  const hasTwoPanes = useHasTwoPanes();
  const progressQuery = useProgrammeProgress();
  const { data: bestTimeTenths = null } = useDatabaseQuery(['bestTime2000'], getBestTime2000Tenths);
  const [isChoosing, setIsChoosing] = useState(false);
  const { mutate: runWrite } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    onSuccess: () => setIsChoosing(false),
    onError: () => showToast(t('common.saveError'), 'danger'),
  });
  const progress = progressQuery.data;
  usePreventRemove(isChoosing, () => setIsChoosing(false));

  function chooseProgramme(programmeId: ProgrammeId): void {
    runWrite(async () => {
      const time2000Tenths = progress?.time2000Tenths ?? (await getBestTime2000Tenths(database));
      await saveEnrolment(database, { programmeId, time2000Tenths });
    });
  }

  if (progress && !isChoosing) {
    const programmeId = progress.programme.id;
    return (
      <EnrolledProgramme
        // A new next session resets the selected week to that session's.
        key={progress.next?.session.id ?? programmeId}
        progress={progress}
        bestTimeTenths={bestTimeTenths}
        onChangeTime={time2000Tenths =>
          runWrite(() => saveEnrolment(database, { programmeId, time2000Tenths }))
        }
        onRestart={() => runWrite(() => restartProgramme(database, programmeId))}
        onChangeProgramme={() => setIsChoosing(true)}
      />
    );
  }
  return (
    <Screen title={t('programme.title')} onBack={navigation.goBack} isWide={hasTwoPanes}>
      <QueryState query={progressQuery}>
        {() => <ProgrammeChooser isSideBySide={hasTwoPanes} onChoose={chooseProgramme} />}
      </QueryState>
    </Screen>
  );
}
