import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { enterDigits, pressButton } from '../../../../test/userActions';

async function typeThreshold(zoneNumber, digits) {
  await pressButton(new RegExp(`^Start of zone ${zoneNumber}`));
  await enterDigits(digits);
}

describe('zone thresholds', () => {
  it('accepts a value between its neighbours', async () => {
    const { stores } = await renderApp({ route: { name: 'HeartRateSettings' } });
    await typeThreshold(3, '65');
    expect(stores.settings.getState().zoneThresholdsPct).toEqual([50, 65, 70, 80, 88, 95]);
  });

  it.each([
    ['50', 'Must be above 50%, where zone 2 starts.'],
    ['70', 'Must be below 70%, where zone 4 starts.'],
  ])('rejects %s with the reason', async (digits, reason) => {
    const { stores } = await renderApp({ route: { name: 'HeartRateSettings' } });
    await typeThreshold(3, digits);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(stores.settings.getState().zoneThresholdsPct[1]).toBe(60);
  });
});
