import type { z } from 'zod';
import type { PlanContent } from './plan';
import { findPlanViolation, type PlanViolation } from './planLimits';
import { planContentSchema } from './planSchema';

const FORMAT_NAME = 'splitline-plan';
const FORMAT_VERSION = 1;
export const MAX_PLAN_FILE_BYTES = 64_000;

/** Bounds the search of the surrounding text, which is quadratic in the worst case. */
const MAX_PARSE_ATTEMPTS = 100;
const MAX_REPORTED_FIELD_LENGTH = 40;

export type PlanFileProblem =
  | { cause: 'tooLarge' | 'notText' | 'notPlan' | 'damaged' | 'severalPlans' | 'newerVersion' }
  | { cause: 'invalidField'; field: string }
  | { cause: 'outOfRange'; violation: PlanViolation };

export type PlanFileResult = { plan: PlanContent } | { problem: PlanFileProblem };

type JsonObject = Record<string, unknown>;

/** Writes one line, which survives chat apps and quoted replies. */
export function serializePlan(plan: PlanContent): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...plan });
}

/** Returns the JSON object with which `text` starts and its length, or null if it is malformed. */
function parseLeadingObject(text: string): { value: JsonObject; length: number } | null {
  let json = '';
  let depth = 0;
  for (const [token] of text.matchAll(/"(?:[^"\\]|\\.)*"?|[{}]|[^"{}]+/g)) {
    // Chat apps turn spaces into non-breaking ones, which JSON accepts only inside a string.
    json += token.startsWith('"') ? token : token.replace(/\s/g, ' ');
    depth += Number(token === '{') - Number(token === '}');
    if (depth === 0) {
      break;
    }
  }
  try {
    return { value: JSON.parse(json), length: json.length };
  } catch {
    return null;
  }
}

/** Returns the outermost JSON objects in `text`, ignoring whatever surrounds them. */
function findJsonObjects(text: string): JsonObject[] {
  const objects: JsonObject[] = [];
  let remainder = text;
  for (let attempt = 0; attempt < MAX_PARSE_ATTEMPTS; attempt++) {
    const startIndex = remainder.search(/\{\s*"/);
    if (startIndex < 0) {
      break;
    }
    const parsed = parseLeadingObject(remainder.slice(startIndex));
    if (parsed !== null) {
      objects.push(parsed.value);
    }
    remainder = remainder.slice(startIndex + (parsed?.length ?? 1));
  }
  return objects;
}

function formatFieldPath(issue: z.core.$ZodIssue): string {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1, MAX_REPORTED_FIELD_LENGTH + 1);
}

function validatePlanObject({ format: _, version, ...content }: JsonObject): PlanFileResult {
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { problem: { cause: 'newerVersion' } };
  }
  if (version !== FORMAT_VERSION) {
    return { problem: { cause: 'invalidField', field: 'version' } };
  }
  const parsed = planContentSchema.safeParse(content);
  if (!parsed.success) {
    return { problem: { cause: 'invalidField', field: formatFieldPath(parsed.error.issues[0]) } };
  }
  const violation = findPlanViolation(parsed.data);
  return violation ? { problem: { cause: 'outOfRange', violation } } : { plan: parsed.data };
}

/** Reads the one plan in `text`, which may be a whole chat message. */
export function parsePlanText(text: string): PlanFileResult {
  if (
    text.length > MAX_PLAN_FILE_BYTES ||
    new TextEncoder().encode(text).length > MAX_PLAN_FILE_BYTES
  ) {
    return { problem: { cause: 'tooLarge' } };
  }
  const planObjects = findJsonObjects(text).filter(object => object.format === FORMAT_NAME);
  if (planObjects.length === 0) {
    return { problem: { cause: text.includes(FORMAT_NAME) ? 'damaged' : 'notPlan' } };
  }
  if (planObjects.length > 1) {
    return { problem: { cause: 'severalPlans' } };
  }
  return validatePlanObject(planObjects[0]);
}

/** Reads a UTF-8 plan file. Its first `MAX_PLAN_FILE_BYTES + 1` bytes are enough. */
export function parsePlanFile(bytes: Uint8Array): PlanFileResult {
  if (bytes.length > MAX_PLAN_FILE_BYTES) {
    return { problem: { cause: 'tooLarge' } };
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { problem: { cause: 'notText' } };
  }
  return parsePlanText(text);
}
