/** Short ids: the `XXXX` of `ce06XXXX-43e5-11e4-916c-0800200c9a66`, in lower case. */
export const CHARACTERISTIC = {
  firmwareRevision: '0014',
  machineType: '0016',
  command: '0021',
  response: '0022',
  generalStatus: '0031',
  readingsStatus: '0032',
  progressStatus: '0033',
  statusInterval: '0034',
  strokeDrive: '0035',
  strokePower: '0036',
  split: '0037',
  splitDetail: '0038',
  summary: '0039',
  summaryDetail: '003a',
  forceCurve: '003d',
} as const;

export const ADVERTISED_SERVICE_IDS = ['0000', '0010'];

/** Indexed by the byte that is written to the status interval characteristic. */
export const STATUS_INTERVALS_MS = [1000, 500, 250, 100];

export function getUuid(shortId: string): string {
  return `ce06${shortId}-43e5-11e4-916c-0800200c9a66`;
}

export function getShortId(uuid: string): string {
  return uuid.slice(4, 8);
}
