import AppWindow from 'lucide-react-native/icons/app-window';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Power from 'lucide-react-native/icons/power';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, QueryState, Screen, SectionLabel } from '../../components';
import { listConnectionLog } from '../../db/connectionLog';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { ConnectionLogCard } from './ConnectionLogCard';
import { DiagnosticsCard } from './DiagnosticsCard';

/** The most frequent cause comes first. */
const CHECKLIST = [
  { id: 'otherApp', icon: AppWindow },
  { id: 'awake', icon: Power },
  { id: 'distance', icon: Ruler },
  { id: 'reset', icon: Bluetooth },
  { id: 'firmware', icon: BatteryMedium },
  { id: 'belt', icon: HeartPulse },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const logQuery = useDatabaseQuery(['connectionLog'], listConnectionLog);
  return (
    <Screen title={t('help.title')} onBack={navigation.goBack}>
      <SectionLabel title={t('help.checklistTitle')} />
      <ListCard>
        {CHECKLIST.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`help.checklist.${id}`)}
            subtitle={t(`help.checklist.${id}Hint`)}
          />
        ))}
      </ListCard>
      <SectionLabel title={t('help.diagnosticsTitle')} />
      <DiagnosticsCard />
      <SectionLabel title={t('help.eventsTitle')} />
      <QueryState query={logQuery}>{entries => <ConnectionLogCard entries={entries} />}</QueryState>
    </Screen>
  );
}
