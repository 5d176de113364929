import { createMemoryStore } from '../../../dev/node/memoryStore';
import settingsVersion1 from '../../../test/fixtures/settings-v1.json';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createSettingsStore } from '../settingsStore';

async function loadSettings(text) {
  return (await createSettingsStore(createMemoryStore({ settings: text }))).getState();
}

describe('stored settings', () => {
  it('opens version 1 whole', async () => {
    expect(await loadSettings(JSON.stringify(settingsVersion1))).toMatchObject(settingsVersion1);
  });

  it('resets only the field that is invalid', async () => {
    const settings = await loadSettings('{"maxHr":187,"zoneThresholdsPct":[60,50,70,80,88,95]}');
    expect(settings).toEqual({ ...DEFAULT_SETTINGS, maxHr: 187 });
  });

  it('falls back to the defaults for text that is not JSON', async () => {
    expect(await loadSettings('{"maxHr":')).toEqual(DEFAULT_SETTINGS);
  });
});
