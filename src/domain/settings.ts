import { z } from 'zod';
import { PACE_UNITS } from './pace';
import {
  DEFAULT_MAX_HR,
  DEFAULT_ZONE_THRESHOLDS_PCT,
  isStrictlyIncreasing,
  ZONE_COUNT,
} from './zones';

export const THEME_NAMES = ['dark', 'night', 'slate', 'light'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

const HR_MODES = ['bpm', 'pct', 'both'] as const;

export const MAX_HR_RANGE = { min: 100, max: 240 };
export const ZONE_THRESHOLD_RANGE_PCT = { min: 20, max: 100 };
export const INACTIVITY_RANGE_MIN = { min: 1, max: 30 };

function createIntegerSchema(range: { min: number; max: number }): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

/** A missing or invalid field takes its default, so that one bad value resets no other. */
export const settingsSchema = z.object({
  maxHr: createIntegerSchema(MAX_HR_RANGE).catch(DEFAULT_MAX_HR),
  zoneThresholdsPct: z
    .array(createIntegerSchema(ZONE_THRESHOLD_RANGE_PCT))
    .length(ZONE_COUNT - 1)
    .refine(isStrictlyIncreasing)
    .catch(DEFAULT_ZONE_THRESHOLDS_PCT),
  hrMode: z.enum(HR_MODES).catch('bpm'),
  zoneBeep: z.boolean().catch(true),
  inactivityMin: createIntegerSchema(INACTIVITY_RANGE_MIN).catch(5),
  theme: z.enum(THEME_NAMES).catch('dark'),
  /** Language tag; null follows the phone. */
  locale: z.string().nullable().catch(null),
  paceUnit: z.enum(PACE_UNITS).catch('machine'),
  autoSync: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
