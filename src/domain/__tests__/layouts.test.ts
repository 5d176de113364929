import {
  addTile,
  DEFAULT_LAYOUTS,
  findAdjacentTileIndex,
  layoutsSchema,
  removeTile,
  renameGroup,
  replaceTile,
  resetPage,
  swapTiles,
  type Layouts,
  type Tile,
} from '../layouts';

const POWER: Tile = { metric: 'power', size: 'large' };

function listIntervalsMetrics(layouts: Layouts) {
  return layouts.tiles.intervals.map(tile => tile.metric);
}

describe('layoutsSchema', () => {
  test('omits a tile with an unknown metric and keeps the others', () => {
    const custom = [{ metric: 'altitude', size: 'small' }, POWER];

    expect(layoutsSchema.parse({ tiles: { custom } }).tiles.custom).toEqual([POWER]);
  });

  test('restores the default of an unreadable page only', () => {
    const { tiles } = layoutsSchema.parse({ tiles: { essentials: 7, custom: [POWER] } });

    expect(tiles).toEqual({ ...DEFAULT_LAYOUTS.tiles, custom: [POWER] });
  });

  test.each([
    ['distance', 99],
    ['distance', 5001],
    ['time', 29],
    ['time', 1801],
  ])('replaces a %s step of %d with the default', (type, value) => {
    const { intervalStep } = layoutsSchema.parse({ intervalStep: { type, value } });

    expect(intervalStep).toEqual(DEFAULT_LAYOUTS.intervalStep);
  });
});

describe('editing', () => {
  test('addTile appends until the page is full', () => {
    const layouts = [POWER, POWER, POWER].reduce(
      (current, tile) => addTile(current, 'intervals', tile),
      DEFAULT_LAYOUTS,
    );

    expect(listIntervalsMetrics(layouts)).toEqual(['pace', 'distance', 'power', 'power']);
  });

  test('replaceTile keeps the position', () => {
    const layouts = replaceTile(DEFAULT_LAYOUTS, 'intervals', 0, POWER);

    expect(listIntervalsMetrics(layouts)).toEqual(['power', 'distance']);
  });

  test('removeTile removes the tile at the index', () => {
    expect(listIntervalsMetrics(removeTile(DEFAULT_LAYOUTS, 'intervals', 0))).toEqual(['distance']);
  });

  test('swapTiles exchanges two positions', () => {
    const layouts = swapTiles(DEFAULT_LAYOUTS, 'intervals', 0, 1);

    expect(listIntervalsMetrics(layouts)).toEqual(['distance', 'pace']);
  });

  test('findAdjacentTileIndex skips the tiles of other groups', () => {
    const tiles: Tile[] = [POWER, { ...POWER, group: 'stroke' }, POWER];

    expect(findAdjacentTileIndex(tiles, 0, 1)).toBe(2);
  });

  test('findAdjacentTileIndex returns null before the first tile', () => {
    expect(findAdjacentTileIndex([POWER, POWER], 0, -1)).toBeNull();
  });

  test('a blank name restores the default name of a group', () => {
    const renamed = renameGroup(DEFAULT_LAYOUTS, 'effort', 'Engine');

    expect(renameGroup(renamed, 'effort', '  ').groupNames).toEqual({});
  });

  test('resetting All data restores its tiles and group names', () => {
    const edited = removeTile(renameGroup(DEFAULT_LAYOUTS, 'effort', 'Engine'), 'all', 0);

    expect(resetPage(edited, 'all')).toEqual(DEFAULT_LAYOUTS);
  });

  test('resetting one page leaves the others', () => {
    const edited = addTile(renameGroup(DEFAULT_LAYOUTS, 'effort', 'Engine'), 'custom', POWER);

    expect(resetPage(edited, 'essentials')).toEqual(edited);
  });
});
