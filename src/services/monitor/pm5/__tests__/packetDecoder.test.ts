import fc from 'fast-check';
import { getFaultRunCount } from '../../../../../test/faults/runCount';
import type { MonitorEvent } from '../../monitorEvents';
import { CHARACTERISTIC } from '../characteristics';
import { createPacketDecoder } from '../packetDecoder';

type Packet = [characteristic: string, bytes: Uint8Array];

/** Each field is [offset, byte count, value]. */
function buildPacket(characteristic: string, length: number, fields: number[][]): Packet {
  const bytes = Buffer.alloc(length);
  fields.forEach(([offset, byteCount, value]) => bytes.writeUIntLE(value, offset, byteCount));
  return [characteristic, bytes];
}

function buildGeneral({ time = 1000, state = 1, workoutType = 1 } = {}) {
  return buildPacket('0031', 19, [
    [0, 3, time],
    [3, 3, 416],
    [6, 1, workoutType],
    [8, 1, state],
    [14, 3, 500],
    [17, 1, 0x80],
    [18, 1, 120],
  ]);
}

function buildReadings({ hr = 140, length = 17, modelCode = 0 } = {}) {
  return buildPacket('0032', length, [
    [3, 2, 4167],
    [5, 1, 24],
    [6, 1, hr],
    [7, 2, 12045],
    [9, 2, 12519],
    ...(length > 16 ? [[16, 1, modelCode]] : []),
  ]);
}

function buildProgress({ time = 1000, intervalCount = 0 } = {}) {
  return buildPacket('0033', 20, [
    [0, 3, time],
    [3, 1, intervalCount],
    [14, 3, 13482],
  ]);
}

function buildDrive(strokeCount: number) {
  return buildPacket('0035', 20, [
    [6, 1, 121],
    [12, 2, 1000],
    [18, 2, strokeCount],
  ]);
}

function buildPower(strokeCount: number) {
  return buildPacket('0036', 15, [
    [3, 2, 183],
    [7, 2, strokeCount],
  ]);
}

function buildCurvePart(sequenceNumber: number, forceLbf: number): Packet {
  return ['003d', Uint8Array.of(0x31, sequenceNumber, forceLbf, 0)];
}

function decodeAll(packets: Packet[], onSkip = jest.fn()): MonitorEvent[] {
  const decodePacket = createPacketDecoder(onSkip);
  return packets.flatMap(packet => decodePacket(...packet));
}

function decodeStatuses(packets: Packet[]) {
  return decodeAll(packets).flatMap(event => (event.type === 'status' ? [event.status] : []));
}

describe('status packets', () => {
  it('are applied together when the third arrives', () => {
    expect(decodeStatuses([buildGeneral(), buildReadings()])).toEqual([]);
    expect(decodeStatuses([buildGeneral(), buildReadings(), buildProgress()])).toMatchObject([
      {
        phase: 'work',
        goal: { type: 'distance', value: 500 },
        elapsedTenths: 100,
        distanceDm: 416,
        dragFactor: 120,
        readings: { pace500Tenths: 1200, avgPace500Tenths: 1251, spm: 24, hr: 140 },
        progress: { intervalCount: 0, lastSplitTimeTenths: 1348 },
      },
    ]);
  });

  it.each([10, 11, 12, 13])('report the final state %i from a lone general status', state => {
    expect(decodeStatuses([buildGeneral({ state })])).toMatchObject([{ progress: null }]);
  });

  it('report the counters without progress when the third packet is lost', () => {
    const statuses = decodeStatuses([
      buildGeneral(),
      buildReadings(),
      buildGeneral({ time: 1050 }),
    ]);

    expect(statuses).toMatchObject([{ elapsedTenths: 100, progress: null }]);
  });

  it('keep the previous readings when the second packet is lost', () => {
    const statuses = decodeStatuses([buildReadings(), buildGeneral(), buildProgress()]);

    expect(statuses).toMatchObject([{ readings: { hr: 140 } }]);
  });

  it('never join counters with the interval count of a later update', () => {
    const statuses = decodeStatuses([buildGeneral(), buildProgress({ time: 5, intervalCount: 1 })]);

    expect(statuses).toMatchObject([{ elapsedTenths: 100, progress: null }]);
  });

  it.each([8, 9])('treat the transition state %i as rest', state => {
    expect(decodeStatuses([buildGeneral({ state }), buildProgress()])[0].phase).toBe('rest');
  });

  it('have no structure in a menu of old firmware', () => {
    const packets = [buildGeneral({ state: 0, workoutType: 13 }), buildProgress()];

    expect(decodeStatuses(packets)[0].structure).toBeNull();
  });

  it.each([0, 255])('treat heart rate %i as no reading', hr => {
    const [status] = decodeStatuses([buildGeneral(), buildReadings({ hr }), buildProgress()]);

    expect(status.readings?.hr).toBeNull();
  });

  it('halve the pace of a bike, which is sent per 1000 m', () => {
    const packets = [buildGeneral(), buildReadings({ modelCode: 192 }), buildProgress()];

    expect(decodeStatuses(packets)).toMatchObject([
      { machine: { type: 'bike' }, readings: { pace500Tenths: 602, avgPace500Tenths: 625 } },
    ]);
  });

  it('default to a rower when old firmware sends no machine type', () => {
    const packets = [buildGeneral(), buildReadings({ length: 16 }), buildProgress()];

    expect(decodeStatuses(packets)[0].machine).toEqual({ type: 'rower', modelCode: null });
  });
});

describe('stroke packets', () => {
  it('give one stroke although the drive packet is sent twice', () => {
    expect(decodeAll([buildDrive(4), buildPower(4), buildDrive(4)])).toMatchObject([
      { stroke: { strokeCount: 4, watts: 183, drive: { driveLengthCm: 121, peakForceN: 445 } } },
    ]);
  });

  it('do not join the drive of another stroke', () => {
    expect(decodeAll([buildDrive(3), buildPower(4)])).toMatchObject([{ stroke: { drive: null } }]);
  });

  it('discard the empty stroke at the start of an interval', () => {
    expect(decodeAll([buildDrive(0), buildPower(0)])).toEqual([]);
  });

  it('concatenate a force curve in newtons', () => {
    const packets = [buildCurvePart(0, 10), buildCurvePart(1, 100), buildCurvePart(2, 20)];

    expect(decodeAll(packets)).toEqual([{ type: 'forceCurve', forcesN: [44, 445, 89] }]);
  });

  it('discard a force curve with a gap', () => {
    expect(decodeAll([buildCurvePart(0, 10), buildCurvePart(2, 20)])).toEqual([]);
  });
});

describe('an unusable packet', () => {
  it.each<[string, Packet]>([
    ['tooShort', ['0031', new Uint8Array(18)]],
    ['unknownCharacteristic', ['0099', new Uint8Array(20)]],
    ['invalidValue', buildGeneral({ state: 99 })],
    ['invalidValue', ['0037', new Uint8Array(18)]],
  ])('is skipped as %s', (reason, packet) => {
    const onSkip = jest.fn();

    expect(decodeAll([packet, buildProgress()], onSkip)).toEqual([]);
    expect(onSkip).toHaveBeenCalledWith(expect.objectContaining({ reason }));
  });

  it('never throws or yields a number that is negative, undefined or not finite', () => {
    const packetArbitrary = fc.tuple(
      fc.constantFrom(...Object.values(CHARACTERISTIC)),
      fc.oneof(
        fc.uint8Array({ maxLength: 24, size: 'max' }),
        fc.uint8Array({ minLength: 16, maxLength: 20, max: 13 }),
      ),
    );
    function checkValue(_key: string, value: unknown) {
      expect(value).toBeDefined();
      expect(typeof value !== 'number' || (value >= 0 && value < Infinity)).toBe(true);
      return value;
    }

    fc.assert(
      fc.property(fc.array(packetArbitrary, { maxLength: 40, size: 'max' }), packets => {
        JSON.stringify(decodeAll(packets), checkValue);
      }),
      { seed: 1, numRuns: getFaultRunCount(100) },
    );
  });
});
