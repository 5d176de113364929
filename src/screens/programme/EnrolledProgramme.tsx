import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  ActionMenu,
  Banner,
  ConfirmDialog,
  IconButton,
  NumberSheet,
  type MenuAction,
} from '../../components';
import type { ProgrammeProgress } from '../../db/programmeProgress';
import { TIME_2000_RANGE_TENTHS } from '../../domain/programme';
import { useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { TwoPaneScreen } from '../shared/TwoPaneScreen';
import { ProgrammeHero } from './ProgrammeHero';
import { WeekSelector } from './WeekSelector';
import { WeekSessions } from './WeekSessions';

interface EnrolledProgrammeProps {
  progress: ProgrammeProgress;
  bestTimeTenths: number | null;
  onChangeTime(time2000Tenths: number | null): void;
  onRestart(): void;
  onChangeProgramme(): void;
}

/** What the keypad shows when neither a time nor a best is known. */
const EXAMPLE_TIME_2000_TENTHS = 4800;

export function EnrolledProgramme({
  progress,
  bestTimeTenths,
  onChangeTime,
  onRestart,
  onChangeProgramme,
}: EnrolledProgrammeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isDemo = useStore(useStores().connection, state => state.isDemo);
  const [overlay, setOverlay] = useState<'menu' | 'time' | 'restart' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { programme, sessions, next, time2000Tenths } = progress;
  const currentWeekNumber = next?.session.weekNumber ?? programme.weekCount;
  const [weekNumber, setWeekNumber] = useState(currentWeekNumber);

  const menuActions: (MenuAction | false)[] = [
    { label: t('programme.paces.time'), icon: Timer, onPress: () => setOverlay('time') },
    bestTimeTenths !== null &&
      bestTimeTenths !== time2000Tenths && {
        label: t('programme.paces.useBest', { time: format.formatDuration(bestTimeTenths) }),
        icon: Trophy,
        onPress: () => onChangeTime(bestTimeTenths),
      },
    time2000Tenths !== null && {
      label: t('programme.paces.remove'),
      icon: CircleOff,
      onPress: () => onChangeTime(null),
    },
    { label: t('programme.change'), icon: ArrowLeftRight, onPress: onChangeProgramme },
    // A restart also clears the real progress, which demo mode does not show.
    !isDemo && {
      label: t('programme.restart'),
      icon: RotateCcw,
      isDestructive: true,
      onPress: () => setOverlay('restart'),
    },
  ];

  const overview = (
    <>
      {isDemo && <Banner tone="warning" title={t('common.demo')} message={t('programme.demo')} />}
      <ProgrammeHero
        progress={progress}
        weekNumber={currentWeekNumber}
        bestTimeTenths={bestTimeTenths}
        onEditTime={() => setOverlay('time')}
      />
      {next === null && (
        <Banner
          tone="success"
          icon={Trophy}
          title={t('programme.complete')}
          message={t('programme.completeMessage')}
        />
      )}
      <WeekSelector sessions={sessions} weekNumber={weekNumber} onChange={setWeekNumber} />
    </>
  );

  return (
    <TwoPaneScreen
      title={t('programme.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common.actions.more')}
          onPress={() => setOverlay('menu')}
        />
      }
      overview={overview}
    >
      <WeekSessions progress={progress} weekNumber={weekNumber} />
      <ActionMenu
        isVisible={overlay === 'menu'}
        title={t(`programme.names.${programme.id}`)}
        actions={menuActions.filter(action => action !== false)}
        onClose={closeOverlay}
      />
      <NumberSheet
        {...TIME_2000_RANGE_TENTHS}
        isVisible={overlay === 'time'}
        label={t('programme.paces.time')}
        kind="tenths"
        value={time2000Tenths ?? bestTimeTenths ?? EXAMPLE_TIME_2000_TENTHS}
        onChange={onChangeTime}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'restart'}
        isDestructive
        title={t('programme.restartTitle')}
        message={t('programme.restartMessage')}
        confirmLabel={t('programme.restart')}
        onCancel={closeOverlay}
        onConfirm={() => {
          closeOverlay();
          onRestart();
        }}
      />
    </TwoPaneScreen>
  );
}
