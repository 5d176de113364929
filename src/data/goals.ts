import type { Goal } from '../domain/exercise';

export function toMetres(distanceM: number): Goal {
  return { type: 'distance', value: distanceM };
}

export function toMinutes(durationMin: number): Goal {
  return { type: 'time', value: durationMin * 60 };
}
