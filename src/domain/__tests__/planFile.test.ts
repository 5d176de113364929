import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { getFaultRunCount } from '../../../test/faults/runCount';
import { buildInterval, buildIntervalPlan } from '../../../test/planBuilders';
import { findStepsViolation } from '../monitorLimits';
import { buildSteps, repeatInterval } from '../plan';
import { MAX_PLAN_FILE_BYTES, parsePlanFile, parsePlanText, serializePlan } from '../planFile';

const FIXTURE_BYTES = readFileSync('test/fixtures/plan-v1.json');
const FIXTURE_TEXT = FIXTURE_BYTES.toString();
const FIXTURE_PLAN = {
  type: 'intervals',
  name: 'Tuesday’s "ladder" {club} – Ruderverein Zürich',
  warmup: { type: 'time', value: 300 },
  intervals: [
    { type: 'distance', value: 500, restSec: 60, targetPace500Tenths: 1185 },
    { type: 'time', value: 240, restSec: 120, targetPace500Tenths: null },
  ],
  cooldown: { type: 'distance', value: 1000 },
};

function changeFixture(changes: object) {
  return JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), ...changes });
}

it('opens an interval plan of version 1 whole', () => {
  expect(parsePlanFile(FIXTURE_BYTES)).toEqual({ plan: FIXTURE_PLAN });
});

it('opens a ghost plan of version 1 whole', () => {
  expect(parsePlanFile(readFileSync('test/fixtures/ghost-plan-v1.json'))).toEqual({
    plan: { type: 'ghost', name: 'Under seven', distanceM: 2000, targetTimeTenths: 4199 },
  });
});

it('reads back the largest plan that it writes', () => {
  const plan = buildIntervalPlan({
    name: '漕'.repeat(100),
    intervals: repeatInterval(buildInterval(), 50),
  });
  expect(parsePlanText(serializePlan(plan))).toEqual({ plan });
});

it.each([
  ['a BOM', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['non-breaking spaces', FIXTURE_TEXT.replaceAll(' ', '\u00A0')],
  ['a chat message', `[18:02] Sam: try this :-{ it's "fun\n\`\`\`json\n${FIXTURE_TEXT}\`\`\` }:-)`],
  ['an unclosed brace and quote before it', `{"oops ${FIXTURE_TEXT}`],
  ['other JSON before it', `{"from":"Sam"} ${FIXTURE_TEXT}`],
  ['another key order', JSON.stringify({ ...FIXTURE_PLAN, version: 1, format: 'splitline-plan' })],
])('reads the same plan with %s', (_description, text) => {
  expect(parsePlanFile(Buffer.from(text))).toEqual({ plan: FIXTURE_PLAN });
});

it.each([
  ['an empty text', '', 'notPlan'],
  ['a CSV file', 'Date,Distance\n2026-01-01,2000', 'notPlan'],
  ['other JSON', '{"format":"splitline-backup","version":1}', 'notPlan'],
  ['a truncated plan', FIXTURE_TEXT.slice(0, -20), 'damaged'],
  ['two plans', FIXTURE_TEXT + FIXTURE_TEXT, 'severalPlans'],
  ['a newer version', changeFixture({ version: 2, laps: [] }), 'newerVersion'],
  ['over 64 kB of ASCII', FIXTURE_TEXT.padEnd(MAX_PLAN_FILE_BYTES + 1), 'tooLarge'],
  ['over 64 kB in fewer characters', FIXTURE_TEXT + '漕'.repeat(22_000), 'tooLarge'],
  ['64 kB of unclosed objects', '{"a":'.repeat(12_800), 'notPlan'],
])('names the cause for %s', (_description, text, cause) => {
  expect(parsePlanText(text)).toEqual({ problem: { cause } });
});

it('reduces the name to one line with plain spaces', () => {
  const text = changeFixture({ name: ' Long\u00A0row\r\nSunday\u0000' });
  expect(parsePlanText(text)).toHaveProperty('plan.name', 'Long row Sunday');
});

it('names the cause for bytes that are not UTF-8', () => {
  expect(parsePlanFile(Uint8Array.of(0xff, 0xd8, 0xff))).toEqual({ problem: { cause: 'notText' } });
});

it.each([
  ['version', { version: '1' }],
  ['type', { type: 'calories' }],
  ['repeats', { repeats: 4 }],
  ['intervals[0].value', { intervals: [buildInterval({ value: 500.5 })] }],
  ['warmup.value', { warmup: { type: 'time', value: '300' } }],
])('names the invalid field %s', (field, changes) => {
  expect(parsePlanText(changeFixture(changes))).toEqual({
    problem: { cause: 'invalidField', field },
  });
});

it('names the step and the limit of a value out of range', () => {
  const text = changeFixture({ intervals: [buildInterval(), buildInterval({ restSec: 600 })] });
  expect(parsePlanText(text)).toEqual({
    problem: { cause: 'outOfRange', violation: { limit: 'rest', step: 1 } },
  });
});

it('gives a mutated file either a problem or a plan that the monitor accepts', () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom('', '0', '9999', '-', '.5', 'e9', 'null', '{', '}', '"', '\\', '[]')
      .map(text => Buffer.from(text)),
  );
  const mutation = fc.record({
    index: fc.nat(FIXTURE_BYTES.length),
    deleteCount: fc.nat(4),
    insertion,
  });
  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 3 }), mutations => {
      const bytes = [...FIXTURE_BYTES];
      mutations.forEach(change =>
        bytes.splice(change.index, change.deleteCount, ...change.insertion),
      );
      const result = parsePlanFile(Uint8Array.from(bytes));
      return (
        'problem' in result ||
        (result.plan.type === 'intervals' && findStepsViolation(buildSteps(result.plan)) === null)
      );
    }),
    { seed: 4, numRuns: getFaultRunCount(1000) },
  );
});
