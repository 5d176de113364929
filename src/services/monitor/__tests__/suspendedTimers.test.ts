import { createManualClock } from '../../../../dev/node/manualClock';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { SIMULATED_MONITOR } from '../../../../test/harnesses/monitorHarness';
import { createConnectionMachine } from '../connectionMachine';
import type { ConnectionEvent } from '../connectionTypes';
import type { MonitorLink } from '../MonitorLink';

/** Time passes and packets arrive, but no timer of the app fires and no attempt times out. */
async function connectInBackground() {
  const clock = createManualClock();
  const simulator = createSimulator(clock);
  const link: MonitorLink = {
    ...simulator.link,
    connect: (id, options) => simulator.link.connect(id, { ...options, timeoutMs: Infinity }),
  };
  const linkEvents: ConnectionEvent[] = [];
  const machine = createConnectionMachine({
    clock: { ...clock, startTimer: () => jest.fn() },
    getInactivityTimeoutMs: () => 60_000,
    onEvent: event => event.type !== 'status' && linkEvents.push(event),
    onStateChange: jest.fn(),
    onPacket: jest.fn(),
    log: jest.fn(),
  });
  machine.connect(link, SIMULATED_MONITOR);
  await clock.advance(0);
  return { clock, simulator, linkEvents };
}

describe('while the timers are suspended', () => {
  it('a status triggers the inactivity disconnect', async () => {
    const { clock, linkEvents } = await connectInBackground();

    await clock.advance(60_000);

    expect(linkEvents.at(-1)).toEqual({ type: 'disconnected', reason: 'inactivity' });
  });

  it('a link that returns after the retry period counts as a new connection', async () => {
    const { clock, simulator, linkEvents } = await connectInBackground();

    simulator.update({ isLinkUp: false });
    await clock.advance(200_000);
    simulator.update({ isLinkUp: true });
    await clock.advance(1_000);

    expect(linkEvents.slice(1)).toEqual([
      { type: 'linkLost' },
      { type: 'disconnected', reason: 'retryExpired' },
      { type: 'connected' },
    ]);
  });
});
