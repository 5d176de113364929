import { z } from 'zod';
import type { Goal } from './exercise';
import { TARGET_TYPES } from './workout';

export const LIVE_PAGES = ['all', 'essentials', 'intervals', 'custom', 'charts'] as const;
export type LivePage = (typeof LIVE_PAGES)[number];
export type TilePage = Exclude<LivePage, 'charts'>;

export const METRIC_IDS = [
  'pace',
  'averagePace',
  'power',
  'averagePower',
  'speed',
  'caloriesPerHour',
  'time',
  'distance',
  'intervalTime',
  'intervalDistance',
  'remaining',
  'projection',
  'calories',
  'strokeRate',
  'strokeCount',
  'dragFactor',
  'heartRate',
  'timeInZone',
  'distancePerStroke',
  'driveLength',
  'driveTime',
  'peakForce',
  'forceCurve',
] as const;
export type MetricId = (typeof METRIC_IDS)[number];

export const TILE_SIZES = ['small', 'large'] as const;
export type TileSize = (typeof TILE_SIZES)[number];

/** The frames of the All data page, in display order. */
export const TILE_GROUPS = ['effort', 'progress', 'stroke'] as const;
export type TileGroup = (typeof TILE_GROUPS)[number];

export const MAX_GROUP_NAME_LENGTH = 30;

export const MAX_TILE_COUNTS: Record<TilePage, number> = {
  all: METRIC_IDS.length,
  essentials: 12,
  intervals: 4,
  custom: 12,
};

/** Metres for `distance`, seconds for `time`. */
export const INTERVAL_STEP_RANGES = {
  distance: { min: 100, max: 5000 },
  time: { min: 30, max: 1800 },
};

const tileSchema = z.object({
  metric: z.enum(METRIC_IDS),
  size: z.enum(TILE_SIZES),
  /** Only the All data page displays groups. */
  group: z.enum(TILE_GROUPS).optional(),
});
export type Tile = z.infer<typeof tileSchema>;

export interface Layouts {
  tiles: Record<TilePage, Tile[]>;
  /** A group without an entry has its translated default name. */
  groupNames: Partial<Record<TileGroup, string>>;
  intervalStep: Goal;
}

export const DEFAULT_LAYOUTS: Layouts = {
  tiles: {
    all: [
      { metric: 'pace', size: 'large', group: 'effort' },
      { metric: 'power', size: 'large', group: 'effort' },
      { metric: 'averagePace', size: 'small', group: 'effort' },
      { metric: 'averagePower', size: 'small', group: 'effort' },
      { metric: 'speed', size: 'small', group: 'effort' },
      { metric: 'time', size: 'large', group: 'progress' },
      { metric: 'distance', size: 'large', group: 'progress' },
      { metric: 'remaining', size: 'small', group: 'progress' },
      { metric: 'projection', size: 'small', group: 'progress' },
      { metric: 'calories', size: 'small', group: 'progress' },
      { metric: 'strokeRate', size: 'small', group: 'stroke' },
      { metric: 'strokeCount', size: 'small', group: 'stroke' },
      { metric: 'dragFactor', size: 'small', group: 'stroke' },
      { metric: 'heartRate', size: 'small', group: 'stroke' },
    ],
    essentials: [
      { metric: 'pace', size: 'large' },
      { metric: 'strokeRate', size: 'small' },
      { metric: 'heartRate', size: 'small' },
      { metric: 'intervalTime', size: 'small' },
      { metric: 'intervalDistance', size: 'small' },
    ],
    intervals: [
      { metric: 'pace', size: 'small' },
      { metric: 'distance', size: 'small' },
    ],
    custom: [
      { metric: 'forceCurve', size: 'large' },
      { metric: 'distancePerStroke', size: 'small' },
      { metric: 'peakForce', size: 'small' },
      { metric: 'driveLength', size: 'small' },
      { metric: 'driveTime', size: 'small' },
    ],
  },
  groupNames: {},
  intervalStep: { type: 'distance', value: 500 },
};

/** Omits a tile that this version cannot display; an unreadable list takes the page's default. */
function createTilesSchema(page: TilePage): z.ZodType<Tile[]> {
  return z
    .array(tileSchema.nullable().catch(null))
    .max(MAX_TILE_COUNTS[page])
    .transform(tiles => tiles.filter(tile => tile !== null))
    .catch(DEFAULT_LAYOUTS.tiles[page]);
}

function isIntervalStepInRange({ type, value }: Goal): boolean {
  return value >= INTERVAL_STEP_RANGES[type].min && value <= INTERVAL_STEP_RANGES[type].max;
}

/** A missing or invalid part takes its default, so that one bad value resets no other. */
export const layoutsSchema: z.ZodType<Layouts> = z.object({
  tiles: z
    .object({
      all: createTilesSchema('all'),
      essentials: createTilesSchema('essentials'),
      intervals: createTilesSchema('intervals'),
      custom: createTilesSchema('custom'),
    })
    .catch(DEFAULT_LAYOUTS.tiles),
  groupNames: z
    .partialRecord(z.enum(TILE_GROUPS), z.string().min(1).max(MAX_GROUP_NAME_LENGTH))
    .catch(DEFAULT_LAYOUTS.groupNames),
  intervalStep: z
    .object({ type: z.enum(TARGET_TYPES), value: z.int() })
    .refine(isIntervalStepInRange)
    .catch(DEFAULT_LAYOUTS.intervalStep),
});

export function getTileGroup(tile: Tile): TileGroup {
  return tile.group ?? TILE_GROUPS[0];
}

/** Returns the indexes into `tiles` of the tiles of `group`, in display order. */
export function getGroupTileIndexes(tiles: readonly Tile[], group: TileGroup): number[] {
  return tiles.flatMap((tile, index) => (getTileGroup(tile) === group ? [index] : []));
}

/** Returns the index of the tile before or after `tileIndex` in its group, or null at either end. */
export function findAdjacentTileIndex(
  tiles: readonly Tile[],
  tileIndex: number,
  direction: -1 | 1,
): number | null {
  const groupIndexes = getGroupTileIndexes(tiles, getTileGroup(tiles[tileIndex]));
  return groupIndexes[groupIndexes.indexOf(tileIndex) + direction] ?? null;
}

function setTiles(layouts: Layouts, page: TilePage, tiles: Tile[]): Layouts {
  return { ...layouts, tiles: { ...layouts.tiles, [page]: tiles } };
}

export function canAddTile(layouts: Layouts, page: TilePage): boolean {
  return layouts.tiles[page].length < MAX_TILE_COUNTS[page];
}

/** Returns `layouts` unchanged if `page` is full. */
export function addTile(layouts: Layouts, page: TilePage, tile: Tile): Layouts {
  return canAddTile(layouts, page)
    ? setTiles(layouts, page, [...layouts.tiles[page], tile])
    : layouts;
}

export function replaceTile(
  layouts: Layouts,
  page: TilePage,
  tileIndex: number,
  replacement: Tile,
): Layouts {
  const tiles = layouts.tiles[page].map((tile, index) =>
    index === tileIndex ? replacement : tile,
  );
  return setTiles(layouts, page, tiles);
}

export function removeTile(layouts: Layouts, page: TilePage, tileIndex: number): Layouts {
  const tiles = layouts.tiles[page].filter((_, index) => index !== tileIndex);
  return setTiles(layouts, page, tiles);
}

export function swapTiles(
  layouts: Layouts,
  page: TilePage,
  firstIndex: number,
  secondIndex: number,
): Layouts {
  const tiles = [...layouts.tiles[page]];
  [tiles[firstIndex], tiles[secondIndex]] = [tiles[secondIndex], tiles[firstIndex]];
  return setTiles(layouts, page, tiles);
}

/** A blank `name` restores the default name. */
export function renameGroup(layouts: Layouts, group: TileGroup, name: string): Layouts {
  const groupNames = { ...layouts.groupNames, [group]: name.trim() };
  if (groupNames[group] === '') {
    delete groupNames[group];
  }
  return { ...layouts, groupNames };
}

/** Restores the page's tiles, and the group names or the step if the page displays them. */
export function resetPage(layouts: Layouts, page: TilePage): Layouts {
  return {
    ...setTiles(layouts, page, DEFAULT_LAYOUTS.tiles[page]),
    groupNames: page === 'all' ? DEFAULT_LAYOUTS.groupNames : layouts.groupNames,
    intervalStep: page === 'intervals' ? DEFAULT_LAYOUTS.intervalStep : layouts.intervalStep,
  };
}
