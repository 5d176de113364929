import type { ReactElement } from 'react';
import type { LiveState } from '../../../services/recording/LiveState';
import { useLiveSelector } from '../useLiveSelector';
import { GhostStrip } from './GhostStrip';
import { IntervalStrip } from './IntervalStrip';
import { PieceStrip } from './PieceStrip';

interface GuidanceStripProps {
  isWide: boolean;
  /** False when a tile of the visible page already shows the target. */
  hasTarget: boolean;
}

export function selectHasGuidance({ ghost, guidance, goal }: LiveState): boolean {
  return ghost !== null || guidance !== null || goal !== null;
}

/** What the workout asks of the athlete. It stays in place above every page. */
export function GuidanceStrip({ isWide, hasTarget }: GuidanceStripProps): ReactElement | null {
  const isRace = useLiveSelector(state => state.ghost !== null);
  const hasIntervals = useLiveSelector(state => state.guidance !== null);
  const goal = useLiveSelector(state => state.goal);
  if (isRace) {
    return <GhostStrip isWide={isWide} />;
  }
  if (hasIntervals) {
    return <IntervalStrip isWide={isWide} hasTarget={hasTarget} />;
  }
  return goal && <PieceStrip goal={goal} isWide={isWide} />;
}
