import { act, fireEvent, screen } from '@testing-library/react-native';
import { createManualClock } from '../../../../dev/node/manualClock';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { SIMULATED_MONITOR } from '../../../../test/harnesses/monitorHarness';
import { renderApp } from '../../../../test/renderApp';
import { parseCapture } from '../../../services/monitor/capture';

async function renderHelp() {
  const clock = createManualClock();
  const simulator = createSimulator(clock);
  const { stores, services } = await renderApp({
    route: { name: 'Help' },
    services: { clock, monitorLink: simulator.link },
  });
  await screen.findByText(/^Nothing yet/);
  async function connect() {
    await act(async () => {
      stores.connection.connect(SIMULATED_MONITOR);
      await clock.advance(2_000);
    });
    await screen.findByRole('button', { name: 'Show details' });
  }
  return { connect, shareFile: jest.mocked(services.fileAccess.shareFile) };
}

function pressShare() {
  return fireEvent.press(screen.getByRole('button', { name: 'Share diagnostics' }));
}

describe('Help', () => {
  it('shows the details of an event on request', async () => {
    const { connect } = await renderHelp();
    await connect();

    await fireEvent.press(screen.getByRole('button', { name: 'Show details' }));

    expect(screen.getByText(SIMULATED_MONITOR.name)).toBeOnTheScreen();
  });

  it('shares the packets as a capture without the serial number', async () => {
    const { connect, shareFile } = await renderHelp();
    await connect();
    let text = '';

    await pressShare();
    await shareFile.mock.calls[0][0].write(async chunk => {
      text += chunk;
    });

    const characteristics = new Set(parseCapture(text).map(packet => packet.characteristic));
    expect([...characteristics]).toEqual(['0014', '0016', '0034', '0031', '0032', '0033']);
    expect(text).not.toContain('430000001');
  });

  it('explains that there is nothing to share before a connection', async () => {
    const { shareFile } = await renderHelp();

    await pressShare();

    expect(screen.getByText('No data yet. Connect to a monitor first.')).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });

  it('says so when sharing fails', async () => {
    const { connect, shareFile } = await renderHelp();
    await connect();
    shareFile.mockRejectedValue(new Error('Disk full'));

    await pressShare();

    expect(await screen.findByText('The file could not be shared. Try again.')).toBeOnTheScreen();
  });
});
