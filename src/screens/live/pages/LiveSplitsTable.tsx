import { memo, useDeferredValue, type ReactElement } from 'react';
import { SplitsTable } from '../../../components';
import { useWindowClass } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';

const FONT_SIZES = { phone: 23, tablet: 40 };

const MemoizedSplitsTable = memo(SplitsTable);

/** The table follows the tiles in a later render, so that a new row does not delay their values. */
export function LiveSplitsTable(): ReactElement {
  const { isTablet } = useWindowClass();
  const tableProps = useDeferredValue(
    useLiveSelector(({ splits, currentSplit, machineType }) => ({
      splits,
      currentSplit,
      machineType,
    })),
  );
  return (
    <MemoizedSplitsTable
      {...tableProps}
      isScrollable
      maxFontSize={isTablet ? FONT_SIZES.tablet : FONT_SIZES.phone}
    />
  );
}
