import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NumberText } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { RETRY_PERIOD_MS } from '../../../services/monitor/connectionTypes';
import type { CancelTimer } from '../../../services/platform/Clock';
import { useStores } from '../../../stores/StoresContext';

/** The time that is left until the app stops trying to reconnect. */
export function ReconnectCountdown(): ReactElement {
  const { formatClock } = useFormat();
  const { connection, services } = useStores();
  const { clock } = services;
  const deadlineMs = useStore(connection, state => state.retryDeadlineMs);
  const [remainingSec, setRemainingSec] = useState(RETRY_PERIOD_MS / 1000);

  useEffect(() => {
    let cancelTimer: CancelTimer;
    function updateCountdown(): void {
      const remainingMs = Math.max(0, Math.round((deadlineMs ?? 0) - clock.getMonotonicMs()));
      setRemainingSec(Math.ceil(remainingMs / 1000));
      // The next update falls on a whole second before the deadline.
      cancelTimer = clock.startTimer(updateCountdown, remainingMs % 1000 || 1000);
    }
    updateCountdown();
    return () => cancelTimer();
  }, [clock, deadlineMs]);

  return (
    <View accessible role="timer">
      <NumberText value={formatClock(remainingSec * 10)} size={30} color="warning" />
    </View>
  );
}
