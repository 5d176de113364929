import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NumberText } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useStores } from '../../../stores/StoresContext';

/** The time that is left until the app stops trying to reconnect. */
export function ReconnectCountdown(): ReactElement {
  const { formatClock } = useFormat();
  const { connection, services } = useStores();
  const { clock } = services;
  const deadlineMs = useStore(connection, state => state.retryDeadlineMs);
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicMs());
  const remainingMs = Math.max(0, (deadlineMs ?? nowMs) - nowMs);

  useEffect(
    () => clock.startTimer(() => setNowMs(clock.getMonotonicMs()), remainingMs % 1000 || 1000),
    [clock, remainingMs],
  );

  return (
    <View accessible role="timer">
      <NumberText
        value={formatClock(Math.ceil(remainingMs / 1000) * 10)}
        size={30}
        color="warning"
      />
    </View>
  );
}
