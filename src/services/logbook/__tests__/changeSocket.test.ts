import { watchChangeSocket } from '../changeSocket';

test('a socket that opens after the watch has ended is closed without the token', async () => {
  const socket = { send: jest.fn(), close: jest.fn(), onopen: jest.fn() };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const controller = new AbortController();
  const watch = watchChangeSocket('wss://logbook.test', 'token', jest.fn(), controller.signal);
  controller.abort();
  await watch;
  socket.close.mockClear();

  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(1);
});
