import { getLiveStatus } from '../liveStatus';

const CONNECTED = { status: 'connected', isStatusOverdue: false } as const;
const WORKING = { phase: 'work', isSaveFailing: false } as const;

test('a connected monitor without status packets is reported instead of waiting', () => {
  const connection = { ...CONNECTED, isStatusOverdue: true };

  expect(getLiveStatus(connection, { ...WORKING, phase: 'idle' })).toBe('noData');
});

test('a rest is part of the recording', () => {
  expect(getLiveStatus(CONNECTED, { ...WORKING, phase: 'rest' })).toBe('recording');
});

test('a failing save is reported after a disconnection too', () => {
  const connection = { ...CONNECTED, status: 'disconnected' } as const;

  expect(getLiveStatus(connection, { phase: 'idle', isSaveFailing: true })).toBe('saveFailing');
});

test('a failing save is reported instead of the finish', () => {
  expect(getLiveStatus(CONNECTED, { phase: 'finished', isSaveFailing: true })).toBe('saveFailing');
});
