import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, StatusChip } from '../../components';
import type { LivePage } from '../../domain/layouts';
import { useFormat } from '../../i18n/format';
import type { ConnectionStatus } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';
import { spacing, useWindowClass, type Tone } from '../../theme';
import type { SetSheet } from './editor/liveSheet';
import { EndButton } from './EndButton';
import { useLiveSelector } from './useLiveSelector';
import { getWorkoutTitle } from './workoutTitle';

interface LiveHeaderProps {
  page: LivePage;
  setSheet: SetSheet;
  /** Stands between the title and the buttons. */
  children: ReactNode;
}

const CONNECTION_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  searching: 'warning',
  reconnecting: 'warning',
  disconnected: 'danger',
};

export function LiveHeader({ page, setSheet, children }: LiveHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useWindowClass();
  const { connection } = useStores();
  const status = useStore(connection, state => state.status);
  const isDemo = useStore(connection, state => state.isDemo);
  const titleState = useLiveSelector(({ exercise, goal, structure, machineType }) => ({
    exercise,
    goal,
    structure,
    machineType,
  }));
  const title = getWorkoutTitle(titleState, format, t);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <StatusChip
          tone={CONNECTION_TONES[status]}
          label={isDemo ? t('live.demoTitle', { title }) : title}
        />
      </View>
      {children}
      <View style={[styles.actions, children ? styles.balancedActions : null]}>
        {page !== 'charts' && !isNarrow && (
          <IconButton
            icon={Plus}
            label={t('live.editor.addTile')}
            onPress={() => setSheet({ type: 'addTile', page })}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('common.actions.more')}
          onPress={() => setSheet({ type: 'menu', page })}
        />
        <EndButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, minWidth: 96, flexDirection: 'row' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
  balancedActions: { flex: 1, minWidth: 180 },
});
