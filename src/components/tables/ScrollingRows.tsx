import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

interface ScrollingRowsProps<Row> {
  rows: readonly Row[];
  getKey(row: Row): string;
  renderRow(info: { item: Row }): ReactElement;
  /** Follows the last row, and can change without rendering the list again. */
  footer: ReactNode;
  /** Keeps the end in view as rows are appended and when the list is resized. */
  isFollowingEnd: boolean;
}

const FOLLOW_END = { autoscrollToBottomThreshold: 0.2, startRenderingFromBottom: false };
const KEEP_OFFSET = { disabled: true };

const FooterContext = createContext<ReactNode>(null);

function Footer(): ReactNode {
  return useContext(FooterContext);
}

/** A virtualised list. Each render of FlashList measures its rows, so it is memoised. */
export function ScrollingRows<Row>({
  rows,
  getKey,
  renderRow,
  footer,
  isFollowingEnd,
}: ScrollingRowsProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const list = useMemo(
    () => (
      <FlashList
        ref={listRef}
        role="rowgroup"
        data={rows}
        keyExtractor={getKey}
        renderItem={renderRow}
        ListFooterComponent={Footer}
        maintainVisibleContentPosition={isFollowingEnd ? FOLLOW_END : KEEP_OFFSET}
        onLayout={() => isFollowingEnd && listRef.current?.scrollToEnd({ animated: false })}
      />
    ),
    [rows, getKey, renderRow, isFollowingEnd],
  );
  return <FooterContext value={footer}>{list}</FooterContext>;
}
