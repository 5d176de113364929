import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createMigratedDatabase } from '../../../../dev/node/nodeDatabase';
import { buildDetail, buildSplit } from '../../../../test/builders';
import { renderApp, type RenderAppOptions } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import { buildUpsertWorkouts, getWorkout } from '../../../db/workouts';
import type { Split, WorkoutData, WorkoutDetail } from '../../../domain/workout';

async function renderSummary(
  detail: WorkoutDetail,
  { workouts = [], services }: RenderAppOptions = {},
) {
  const route = { name: 'Summary', params: { workoutId: detail.workout.id } } as const;
  const app = await renderApp({ route, services, workouts: [detail, ...workouts] });
  // The cards below the splits mount after the first paint.
  await screen.findByRole('heading', { name: 'Details' });
  return app;
}

function buildIntervals(
  splits: Partial<Split>[],
  overrides: Partial<WorkoutData> = {},
): WorkoutDetail {
  const detail = buildDetail({ kind: 'intervals', structure: 'intervals', ...overrides });
  return { ...detail, splits: splits.map((split, index) => buildSplit({ index, ...split })) };
}

function isSampleQuery(sql: string) {
  return sql.includes('json_group_array');
}

it('shows the totals while the samples are still loading', async () => {
  const database = await createMigratedDatabase();
  const stalledDatabase: SqlDatabase = {
    ...database,
    executeQuery: (sql, params) =>
      isSampleQuery(sql) ? new Promise(() => undefined) : database.executeQuery(sql, params),
  };
  await renderSummary(buildDetail(), { services: { openDatabase: async () => stalledDatabase } });

  expect(screen.getByTestId('summary-time')).toHaveTextContent('8:00.0');
  expect(screen.queryByRole('img', { name: /^Pace chart/ })).toBeNull();
});

it('charts only the metrics that have readings', async () => {
  await renderSummary(buildDetail({ avgHr: null }));
  const charts = await screen.findAllByRole('img', { name: / chart, / });
  expect(charts.map(chart => chart.props['aria-label'].split(' chart')[0])).toEqual([
    'Pace',
    'Power',
    'Stroke rate',
  ]);
});

it('explains why an import without samples has no charts', async () => {
  await renderSummary({ ...buildDetail({ source: 'seasonCsv' }), splits: [], samples: [] });
  expect(screen.getByText(/no stroke data/)).toBeOnTheScreen();
});

it('gives the time and share of each zone', async () => {
  await renderSummary(buildDetail({ zoneSeconds: [0, 0, 0, 120, 360, 0, 0] }));
  expect(screen.getByRole('group', { name: 'Zone 5, Hard, 6:00, 75%' })).toBeOnTheScreen();
});

it.each([
  [{ state: 'interrupted' }, /^Interrupted/],
  [{ kind: 'demo' }, /^Demo workout/],
  [{ includesRest: true }, /^Includes rest/],
] as const)('labels a workout with %j', async (overrides, name) => {
  await renderSummary(buildDetail(overrides));
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
});

it('offers the way back to Live in place of editing once the workout is reopened', async () => {
  const detail = buildDetail({ state: 'interrupted' });
  const { stores } = await renderSummary(detail);

  await act(() =>
    stores.database.executeBatch([
      buildUpsertWorkouts([{ ...detail.workout, state: 'recording' }]),
    ]),
  );

  expect(await screen.findByRole('button', { name: 'Back to Live' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('says so when the workout no longer exists', async () => {
  await renderApp({ route: { name: 'Summary', params: { workoutId: 'missing' } } });
  expect(await screen.findByText('This workout has been deleted')).toBeOnTheScreen();
});

describe('an interval workout', () => {
  it('counts the targets that were met', async () => {
    const target = { targetType: 'time', targetValue: 1200 } as const;
    await renderSummary(
      buildIntervals([true, false, true, null].map(isTargetMet => ({ ...target, isTargetMet }))),
    );
    expect(screen.getByText('2 of 3 on target')).toBeOnTheScreen();
  });

  it('averages the main set without warm-up, rest and cool-down', async () => {
    await renderSummary(
      buildIntervals([
        { role: 'warmup', timeTenths: 1500 },
        { timeTenths: 1100 },
        { isRest: true, timeTenths: 600, distanceM: 20 },
        { timeTenths: 1120 },
        { role: 'cooldown', timeTenths: 1600 },
      ]),
    );
    expect(
      within(screen.getByLabelText('Main set')).getByRole('group', { name: 'Pace 1:51.0' }),
    ).toBeOnTheScreen();
  });

  it('is compared with the last complete, real workout of its plan', async () => {
    function buildAttempt(day: number, timeTenths: number, overrides: Partial<WorkoutData> = {}) {
      return buildIntervals([{ timeTenths }], {
        planId: 'plan-1',
        startedAt: `2026-07-${day}T09:00:00.000Z`,
        ...overrides,
      });
    }
    const workouts = [
      buildAttempt(10, 1300),
      buildAttempt(11, 1200),
      buildAttempt(12, 1310, { state: 'interrupted' }),
      buildAttempt(13, 1320, { kind: 'demo' }),
      buildAttempt(14, 1330, { planId: 'plan-2' }),
      buildAttempt(16, 1340),
    ];
    await renderSummary(buildAttempt(15, 1185), { workouts });
    expect(await screen.findByLabelText('Pace −1.5 Was 2:00.0')).toBeOnTheScreen();
  });

  it('cannot be raced', async () => {
    await renderSummary(buildIntervals([{}]));
    await screen.findByRole('button', { name: 'Stroke by stroke' });
    expect(screen.queryByRole('button', { name: /Race this workout/ })).toBeNull();
  });
});

describe('a ghost race of 2000 m in 8:00', () => {
  it.each([
    [2000, 4829, /^You beat the ghost/],
    [2000, 4800, /^Level with the ghost/],
    [2000, 4799, /^The ghost won/],
    [2500, 6000, /^Race not finished/],
  ])('against %d m in %d tenths says %s', async (distanceM, targetTimeTenths, name) => {
    await renderSummary(buildDetail({ kind: 'ghost', ghost: { distanceM, targetTimeTenths } }));
    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });
});

it('offers to race a continuous workout', async () => {
  await renderSummary(buildDetail());
  expect(await screen.findByRole('button', { name: /Race this workout/ })).toBeOnTheScreen();
});

it('shows the new name without reading the samples again', async () => {
  const { stores } = await renderSummary(buildDetail());
  await screen.findByRole('img', { name: /^Pace chart/ });
  const executeQuery = jest.spyOn(stores.database, 'executeQuery');

  await pressButton('More actions');
  await pressButton('Rename');
  await userEvent.paste(screen.getByLabelText('Name'), 'Club trial');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Club trial' })).toBeOnTheScreen();
  expect(executeQuery.mock.calls.filter(([sql]) => isSampleQuery(sql))).toEqual([]);
});

describe('deleting', () => {
  async function openConfirmation() {
    const detail = buildDetail();
    const { stores } = await renderSummary(detail);
    await pressButton('More actions');
    await pressButton('Delete');
    return { database: stores.database, workoutId: detail.workout.id };
  }

  it('keeps the workout when cancelled', async () => {
    const { database, workoutId } = await openConfirmation();
    await pressButton('Cancel');
    expect(await getWorkout(database, workoutId)).not.toBeNull();
  });

  it('removes the workout when confirmed', async () => {
    const { database, workoutId } = await openConfirmation();
    await pressButton('Delete');
    await waitFor(async () => expect(await getWorkout(database, workoutId)).toBeNull());
  });

  it('reports a failed write', async () => {
    const { database } = await openConfirmation();
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Delete');
    expect(await screen.findByRole('alert', { name: /could not be deleted/ })).toBeOnTheScreen();
  });
});

it('says that a piece was ended early', async () => {
  await renderSummary(buildDetail({ unreachedGoal: { type: 'distance', value: 5000 } }));

  expect(screen.getByText('Ended early')).toBeOnTheScreen();
});

it("calls the bike's rate cadence", async () => {
  await renderSummary(buildDetail({ machineType: 'bike', avgSpm: 84 }));

  expect(screen.getByLabelText('Cadence 84')).toBeOnTheScreen();
});
