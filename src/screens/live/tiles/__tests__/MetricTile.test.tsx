import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createTestServices } from '../../../../../test/createTestServices';
import type { MetricId } from '../../../../domain/layouts';
import { AppProviders } from '../../../../navigation/AppProviders';
import { EMPTY_METRICS, type LiveMetrics } from '../../../../services/recording/LiveState';
import { createStores, type Stores } from '../../../../stores/createStores';
import { THEMES } from '../../../../theme';
import { MetricTile } from '../MetricTile';

const FRAME = { start: 0, top: 0, width: 174, height: 143 };

let stores: Stores;

beforeEach(async () => {
  stores = await createStores(await createTestServices());
});

afterEach(() => stores.dispose());

function setMetrics(metrics: Partial<LiveMetrics>) {
  return act(() => stores.live.setState({ metrics: { ...EMPTY_METRICS, ...metrics } }));
}

/** Returns a mock that is called for each render after the first. */
async function renderTile(metric: MetricId, metrics: Partial<LiveMetrics>) {
  const onRender = jest.fn();
  await setMetrics(metrics);
  await render(
    <GestureHandlerRootView>
      <AppProviders stores={stores}>
        <Profiler id="tile" onRender={onRender}>
          <MetricTile tile={{ metric, size: 'small' }} frame={FRAME} onEdit={jest.fn()} />
        </Profiler>
      </AppProviders>
    </GestureHandlerRootView>,
  );
  onRender.mockClear();
  return onRender;
}

test('a tile does not render when another metric changes', async () => {
  const onRender = await renderTile('power', { watts: 200 });

  await setMetrics({ watts: 200, distanceM: 5 });

  expect(onRender).not.toHaveBeenCalled();
});

test('a tile does not render when its value changes but its text does not', async () => {
  const onRender = await renderTile('time', { elapsedTenths: 741 });

  await setMetrics({ elapsedTenths: 749 });

  expect(onRender).not.toHaveBeenCalled();
});

test('a tile renders once when its text changes', async () => {
  const onRender = await renderTile('time', { elapsedTenths: 749 });

  await setMetrics({ elapsedTenths: 750 });

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('the heart-rate tile takes the colour of a new zone at the same heart rate', async () => {
  await renderTile('heartRate', { hr: 161, zoneIndex: 3 });

  await setMetrics({ hr: 161, zoneIndex: 4 });

  expect(screen.getByLabelText('Heart rate, 161 bpm, Zone 5')).toHaveStyle({
    backgroundColor: THEMES.dark.colors.zoneFills[4],
  });
});
