import {
  buildPiece,
  buildRepeats,
  createRecordingHarness,
} from '../../../../test/harnesses/recordingHarness';

describe('zone beeps with a maximum heart rate of 200', () => {
  async function rowAtHeartRate159() {
    const harness = await createRecordingHarness({ heartRate: 159 });
    await harness.settings.update({ maxHr: 200 });
    await harness.startRowing();
    await harness.advanceSeconds(5);
    async function holdHeartRate(heartRate: number, durationSec: number) {
      harness.simulator.update({ heartRate });
      await harness.advanceSeconds(durationSec);
    }
    return { ...harness, holdHeartRate };
  }

  test('reaching 160 is zone 5 and sounds the rising beep at once', async () => {
    const { holdHeartRate, live, sounds } = await rowAtHeartRate159();
    await holdHeartRate(160, 0.5);

    expect(live.getState().metrics.zoneIndex).toBe(4);
    expect(sounds).toEqual(['zone_up']);
  });

  test('a change within 10 s of a beep sounds at the end of that time', async () => {
    const { holdHeartRate, sounds } = await rowAtHeartRate159();
    await holdHeartRate(161, 0.5);
    await holdHeartRate(159, 9.5);
    expect(sounds).toEqual(['zone_up']);

    await holdHeartRate(159, 0.5);
    expect(sounds).toEqual(['zone_up', 'zone_down']);
  });

  test('a change that no longer holds after the 10 s is silent', async () => {
    const { holdHeartRate, sounds } = await rowAtHeartRate159();
    await holdHeartRate(161, 2);
    await holdHeartRate(159, 2);
    await holdHeartRate(161, 20);

    expect(sounds).toEqual(['zone_up']);
  });

  test('the setting turns them off', async () => {
    const { holdHeartRate, settings, sounds } = await rowAtHeartRate159();
    await settings.update({ zoneBeep: false });
    await holdHeartRate(180, 5);

    expect(sounds).toEqual([]);
  });
});

describe('workout cues', () => {
  const COUNTDOWN = ['countdown', 'countdown', 'countdown'];

  async function rowToEnd(setup: ReturnType<typeof buildPiece>) {
    const harness = await createRecordingHarness({ heartRate: 'none' });
    await harness.startRowing(setup);
    await harness.advanceSeconds(70);
    return harness;
  }

  test('timed steps and rests end with 3-2-1, then the step or the finish', async () => {
    const { sounds } = await rowToEnd(buildRepeats(2, { type: 'time', value: 20, restSec: 10 }));

    expect(sounds).toEqual([...COUNTDOWN, 'step', ...COUNTDOWN, 'step', ...COUNTDOWN, 'finish']);
  });

  test('distance steps without a rest have one cue at each change', async () => {
    const { sounds } = await rowToEnd(buildRepeats(2, { type: 'distance', value: 100 }));

    expect(sounds).toEqual(['step', 'finish']);
  });

  test('each cue has a haptic', async () => {
    const { hapticTypes } = await rowToEnd(buildPiece('time', 20));

    expect(hapticTypes).toEqual(['light', 'light', 'light', 'success']);
  });
});
