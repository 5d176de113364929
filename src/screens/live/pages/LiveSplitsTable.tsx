import { memo, useEffect, useState, type ReactElement } from 'react';
import { SplitsTable } from '../../../components';
import { useWindowClass } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';

const FONT_SIZES = { phone: 23, tablet: 40 };

const MemoizedSplitsTable = memo(SplitsTable);

/**
 * The table follows the tiles in a render of its own, so that a new row does not delay their values.
 * `useDeferredValue` cannot do this: FlashList changes its state during a render, and then reads
 * rows that do not exist if React discards that render.
 */
export function LiveSplitsTable(): ReactElement {
  const { isTablet } = useWindowClass();
  const latestProps = useLiveSelector(({ splits, currentSplit, machineType }) => ({
    splits,
    currentSplit,
    machineType,
  }));
  const [tableProps, setTableProps] = useState(latestProps);
  useEffect(() => setTableProps(latestProps), [latestProps]);
  return (
    <MemoizedSplitsTable
      {...tableProps}
      isScrollable
      maxFontSize={isTablet ? FONT_SIZES.tablet : FONT_SIZES.phone}
    />
  );
}
