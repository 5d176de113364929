import { getSplits } from '../../../src/db/splits';
import { observeWrites } from '../../../src/db/SqlDatabase';
import { queryWorkouts } from '../../../src/db/workouts';
import type { Split, Workout } from '../../../src/domain/workout';
import { createI18n } from '../../../src/i18n/createI18n';
import { parseCapture } from '../../../src/services/monitor/capture';
import { RETRY_PERIOD_MS } from '../../../src/services/monitor/connectionTypes';
import { createConnectionStore } from '../../../src/stores/connectionStore';
import { createLiveStore } from '../../../src/stores/liveStore';
import { createSettingsStore } from '../../../src/stores/settingsStore';
import { createManualClock } from '../../node/manualClock';
import { createMemoryStore } from '../../node/memoryStore';
import { createMigratedDatabase } from '../../node/nodeDatabase';
import { createDemoMonitor } from '../../simulator/createDemoMonitor';
import { createCaptureLink } from './captureLink';

const SILENT_OUTPUTS = {
  audioPlayer: { play: () => undefined },
  haptics: { trigger: () => undefined },
  backgroundService: { start: async () => undefined, stop: async () => undefined },
};

export interface ReplayedWorkout extends Workout {
  splits: Split[];
}

/**
 * Feeds a capture through the app's connection, decoders, recorder and SQL with default settings,
 * and returns the stored workouts. The end of the capture is a link loss that never recovers.
 */
export async function replayCapture(text: string): Promise<ReplayedWorkout[]> {
  const packets = parseCapture(text);
  if (packets.length === 0) {
    throw new Error('The capture has no packets');
  }
  const clock = createManualClock();
  const nodeDatabase = await createMigratedDatabase();
  const captureLink = createCaptureLink(packets);
  const dependencies = {
    services: { ...SILENT_OUTPUTS, clock, monitorLink: captureLink.link, createDemoMonitor },
    database: observeWrites(nodeDatabase),
    settings: await createSettingsStore(createMemoryStore()),
    i18n: await createI18n('en'),
  };
  const connection = await createConnectionStore(dependencies);
  const live = await createLiveStore(dependencies, connection);
  connection.connect({ id: 'capture', name: 'Capture' });

  for (const packet of packets.filter(({ isWrite }) => !isWrite)) {
    await clock.advance(Math.max(0, packet.timeMs - packets[0].timeMs - clock.getMonotonicMs()));
    captureLink.notify(packet);
  }
  captureLink.loseLink();
  await clock.advance(RETRY_PERIOD_MS);
  live.dispose();
  connection.dispose();

  const workouts = await queryWorkouts(nodeDatabase, 'ORDER BY row_id');
  const replayed = await Promise.all(
    workouts.map(async workout => ({
      ...workout,
      splits: await getSplits(nodeDatabase, workout.id),
    })),
  );
  nodeDatabase.close();
  return replayed;
}
