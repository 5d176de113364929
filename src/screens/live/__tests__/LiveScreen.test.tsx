import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { METRIC_CATALOGUE } from '../tiles/metricCatalogue';
import { pressControl, renderLive } from './renderLive';

afterEach(() => jest.restoreAllMocks());

describe('pages', () => {
  test('Live opens on Essentials with the current values', async () => {
    const { setMetrics } = await renderLive();

    await setMetrics({ pace500Tenths: 1178 });

    expect(screen.getByLabelText('Pace, 1:57.8 /500 m')).toBeOnTheScreen();
  });

  test('a page out of view reads nothing from a new packet', async () => {
    const { setMetrics } = await renderLive();
    const readDragFactor = jest.spyOn(METRIC_CATALOGUE, 'dragFactor');

    await setMetrics({ dragFactor: 124 });

    expect(readDragFactor).not.toHaveBeenCalled();
  });

  test('a page shows the latest values when it comes into view', async () => {
    const { setMetrics } = await renderLive();
    await setMetrics({ dragFactor: 124 });

    await pressControl('tab', 'All data');

    expect(screen.getByLabelText('Drag factor, 124')).toBeOnTheScreen();
  });

  test('the selected page becomes the last page', async () => {
    const { stores } = await renderLive();

    await pressControl('tab', 'Charts');

    expect(stores.layouts.getState().lastPage).toBe('charts');
  });
});

describe('status', () => {
  test('before the first stroke the banner says how recording starts', async () => {
    await renderLive({ phase: 'idle' });

    expect(screen.getByRole('alert')).toHaveTextContent(/Recording starts on your first stroke/);
  });

  test('the reconnection countdown follows the clock', async () => {
    const { services, setConnection } = await renderLive();
    const retryDeadlineMs = services.clock.getMonotonicMs() + 180_000;
    await setConnection({ status: 'reconnecting', retryDeadlineMs });

    await act(() => services.clock.advance(1000));

    expect(screen.getByRole('timer')).toHaveTextContent('2:59');
  });

  test('a failing save is reported', async () => {
    await renderLive({ isSaveFailing: true });

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved yet/);
  });

  test('demo mode is labelled', async () => {
    const { setConnection } = await renderLive();

    await setConnection({ isDemo: true });

    expect(screen.getByText('Demo · Free row')).toBeOnTheScreen();
  });

  test('the screen stays awake while connected', async () => {
    const { services } = await renderLive();

    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  test('the screen may sleep after a disconnection', async () => {
    const { services, setConnection } = await renderLive();

    await setConnection({ status: 'disconnected' });

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('the background service runs before the first stroke', async () => {
    const { services } = await renderLive({ phase: 'idle', workoutId: null });

    expect(services.backgroundService.start).toHaveBeenCalledTimes(1);
  });

  test('the background service stops when Live is closed without a workout', async () => {
    const { services } = await renderLive({ phase: 'idle', workoutId: null });

    await pressControl('button', 'Close');

    expect(services.backgroundService.stop).toHaveBeenCalledTimes(1);
  });

  test('the background service outlasts the wait for a workout that has started', async () => {
    const { services, stores } = await renderLive();

    await act(() => stores.live.setAwaitingWorkout(false));

    expect(services.backgroundService.stop).not.toHaveBeenCalled();
  });
});

describe('leaving', () => {
  test('End does nothing until it is confirmed', async () => {
    const { stores } = await renderLive();
    const endWorkout = jest.spyOn(stores.live, 'endWorkout');

    await pressControl('button', 'End');
    await pressControl('button', 'Keep going');

    expect(endWorkout).not.toHaveBeenCalled();
  });

  test('ending a workout without distance leaves Live', async () => {
    const { stores } = await renderLive();
    jest.spyOn(stores.live, 'endWorkout').mockResolvedValue(null);

    await pressControl('button', 'End');
    await pressControl('button', 'End workout');

    expect(screen.queryByRole('tab', { name: 'Essentials' })).toBeNull();
  });

  test("Android's Back asks instead of ending the workout", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderLive();
    const [, handleBackPress] = addBackListener.mock.calls[0];

    await act(() => handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByText('End this workout?')).toBeOnTheScreen();
  });

  test('Close leaves Live before the first stroke', async () => {
    await renderLive({ phase: 'idle' });

    await pressControl('button', 'Close');

    expect(screen.queryByRole('tab', { name: 'Essentials' })).toBeNull();
  });

  test('Go to Home leaves Live during a workout', async () => {
    await renderLive();

    await pressControl('button', 'More actions');
    await pressControl('button', /Go to Home/);

    expect(screen.queryByRole('tab', { name: 'Essentials' })).toBeNull();
  });
});
