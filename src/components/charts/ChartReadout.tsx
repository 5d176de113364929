import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MISSING_VALUE } from '../../i18n/format';
import { ChartHeader, type ChartHeaderProps } from './ChartHeader';
import type { CursorStore } from './cursorStore';

interface ChartReadoutProps extends ChartHeaderProps {
  cursorStore: CursorStore;
  formatX(x: number): string;
  formatY(y: number): string;
}

/** A chart's header, in which the value at the cursor replaces the headline figure. */
export function ChartReadout({
  cursorStore,
  formatX,
  formatY,
  ...headerProps
}: ChartReadoutProps): ReactElement {
  const cursor = useStore(cursorStore);
  const readout = cursor && {
    value: cursor.point ? formatY(cursor.point.y) : MISSING_VALUE,
    valueLabel: formatX(cursor.point?.x ?? cursor.x),
  };
  return <ChartHeader {...headerProps} {...readout} />;
}
