import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import type { ConnectionState } from '../../../services/monitor/connectionTypes';
import {
  EMPTY_METRICS,
  type LiveMetrics,
  type LiveState,
} from '../../../services/recording/LiveState';

const PAGE_LAYOUT = { x: 0, y: 0, width: 358, height: 640 };

/** Jest runs no layout, so each view that measures itself is given the size of a page. */
function measureViews() {
  return act(async () => {
    for (const view of screen.container.queryAll(node => node.props.onLayout !== undefined)) {
      await fireEvent(view, 'layout', { nativeEvent: { layout: PAGE_LAYOUT }, persist: jest.fn() });
    }
  });
}

/** Opens Live on a connected monitor, by default during work. */
export async function renderLive(state: Partial<LiveState> = {}) {
  const { stores, services } = await renderApp({ route: { name: 'Live' } });

  function setLive(changes: Partial<LiveState>) {
    return act(() => stores.live.setState(changes));
  }

  function setMetrics(metrics: Partial<LiveMetrics>) {
    return setLive({ metrics: { ...EMPTY_METRICS, ...metrics } });
  }

  function setConnection(changes: Partial<ConnectionState>) {
    return act(() => stores.connection.setState(changes));
  }

  await setConnection({ status: 'connected' });
  await setLive({ phase: 'work', workoutId: 'open-workout', ...state });
  await measureViews();
  return { stores, services, setLive, setMetrics, setConnection };
}

export function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  return userEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
}
