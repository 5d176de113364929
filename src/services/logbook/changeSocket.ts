import { ApiError, REQUEST_TIMEOUT_MS } from './ApiClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Implements `ApiClient.watchChanges`. Both server messages, `ready` and `changed`, mean "read". */
export function watchChangeSocket(
  url: string,
  accessToken: string,
  onChange: () => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(url);
    const readyTimer = setTimeout(() => failWatch(new ApiError('unreachable')), REQUEST_TIMEOUT_MS);

    function closeSocket(): void {
      clearTimeout(readyTimer);
      signal.removeEventListener('abort', endWatch);
      // Android ignores `close` during the handshake, and the socket then opens.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }

    function endWatch(): void {
      closeSocket();
      resolve();
    }

    function failWatch(error: ApiError): void {
      closeSocket();
      reject(error);
    }

    signal.addEventListener('abort', endWatch);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = () => {
      clearTimeout(readyTimer);
      onChange();
    };
    socket.onclose = ({ code }) =>
      failWatch(new ApiError(code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'unreachable'));
  });
}
