type ServerUrlProblem = 'invalid' | 'insecure';
type ParsedServerUrl = { serverUrl: string } | { problem: ServerUrlProblem };

// React Native's URL class neither validates nor normalises, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/\S*)?$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MAX_PORT = 65_535;
export const MAX_SERVER_URL_LENGTH = 300;

/** Returns the origin of a typed address. The scheme defaults to HTTPS, and a path is dropped. */
export function parseServerUrl(text: string, isDevelopment: boolean): ParsedServerUrl {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (match === null) {
    return { problem: 'invalid' };
  }
  const [, scheme = 'https', host, port] = match;
  if (Number(port) > MAX_PORT || Number(port) === 0) {
    return { problem: 'invalid' };
  }
  if (scheme === 'http' && !(isDevelopment && LOOPBACK_HOSTS.includes(host))) {
    return { problem: 'insecure' };
  }
  return { serverUrl: `${scheme}://${host}${port ? `:${port}` : ''}` };
}
