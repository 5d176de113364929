import { z } from 'zod';
import type { Plan, PlanContent } from './plan';
import { findPlanViolation } from './planLimits';
import {
  PROGRAMME_IDS,
  TIME_2000_RANGE_TENTHS,
  type Enrolment,
  type SessionLink,
} from './programme';
import { TARGET_TYPES } from './workout';

/** A name is one line: each run of white space or control characters becomes one space. */
const nameSchema = z
  .string()
  .overwrite(name => name.replace(/[\s\p{Cc}]+/gu, ' '))
  .trim()
  .default('');
const goalSchema = z.strictObject({ type: z.enum(TARGET_TYPES), value: z.int() });

/** Checks fields and types; `findPlanViolation` checks the ranges. */
export const planContentSchema: z.ZodType<PlanContent> = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('intervals'),
    name: nameSchema,
    warmup: goalSchema.nullable().default(null),
    intervals: z.array(
      goalSchema.extend({
        restSec: z.int(),
        targetPace500Tenths: z.int().nullable().default(null),
      }),
    ),
    cooldown: goalSchema.nullable().default(null),
  }),
  z.strictObject({
    type: z.literal('ghost'),
    name: nameSchema,
    distanceM: z.int(),
    targetTimeTenths: z.int(),
  }),
]);

/** All plans and the programme's state, as a backup holds them. */
export interface PlansBackup {
  plans: Plan[];
  enrolment: Enrolment | null;
  sessionLinks: SessionLink[];
}

const timestampSchema = z.iso.datetime({ precision: 3 });

export const plansBackupSchema: z.ZodType<PlansBackup> = z.object({
  plans: z.array(
    z.object({
      id: z.uuid(),
      content: planContentSchema.refine(
        content => findPlanViolation(content) === null,
        'A value of the plan is outside PLAN_LIMITS',
      ),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
  ),
  enrolment: z
    .object({
      programmeId: z.enum(PROGRAMME_IDS),
      time2000Tenths: z
        .int()
        .min(TIME_2000_RANGE_TENTHS.min)
        .max(TIME_2000_RANGE_TENTHS.max)
        .nullable(),
    })
    .nullable(),
  sessionLinks: z.array(
    z.object({
      planId: z.uuid(),
      sessionId: z.string().max(40),
      workDistanceM: z.int().min(0),
      workTimeSec: z.int().min(0),
    }),
  ),
});
