import type { LivePage, TileGroup, TilePage } from '../../../domain/layouts';

/** The sheets that edit the layouts; at most one is open. */
export type LiveSheet =
  | { type: 'menu'; page: LivePage }
  | { type: 'addTile'; page: TilePage }
  | { type: 'editTile'; page: TilePage; tileIndex: number }
  | { type: 'resetPage'; page: TilePage }
  | { type: 'renameGroup'; group: TileGroup }
  | { type: 'intervalStep' };

/** Null closes the open sheet. */
export type SetSheet = (sheet: LiveSheet | null) => void;
