import type { ReactElement } from 'react';
import type { LiveState } from '../../../services/recording/LiveState';
import { useLiveSelector } from '../useLiveSelector';
import { GhostStrip } from './GhostStrip';
import { IntervalStrip, type IntervalStripProps } from './IntervalStrip';
import { PieceStrip } from './PieceStrip';

export function selectHasGuidance({ ghost, guidance, goal }: LiveState): boolean {
  return ghost !== null || guidance !== null || goal !== null;
}

/** What the workout asks of the athlete. It stays in place above every page. */
export function GuidanceStrip(props: IntervalStripProps): ReactElement | null {
  const isRace = useLiveSelector(state => state.ghost !== null);
  const hasIntervals = useLiveSelector(state => state.guidance !== null);
  const goal = useLiveSelector(state => state.goal);
  if (isRace) {
    return <GhostStrip isWide={props.isWide} />;
  }
  if (hasIntervals) {
    return <IntervalStrip {...props} />;
  }
  return goal && <PieceStrip goal={goal} isWide={props.isWide} />;
}
