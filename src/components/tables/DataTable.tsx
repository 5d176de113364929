import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { sum } from 'd3-array';
import {
  Fragment,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { NUMBER_METRICS } from '../../theme';
import { sortRows, type Column, type TableSort } from './columns';
import { TableHeader } from './TableHeader';
import { TableRow, type RowDecoration } from './TableRow';

export interface DataTableProps<Row> {
  label: string;
  /** The first column is the initial sort order. */
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getKey(row: Row): string;
  getDecoration?(row: Row): RowDecoration;
  /** Reserves the space for `RowDecoration.mark`. */
  hasMarks?: boolean;
  isLarge?: boolean;
  /** Fills the parent and scrolls its rows, which are virtualised, under the header. */
  isScrollable?: boolean;
  /** Keeps a scrollable table in its initial order at its end as rows are appended. */
  isFollowingEnd?: boolean;
}

/** More rows than fit on a phone under a screen's header. */
const FIRST_PAINT_ROW_COUNT = 12;
const MARK_WIDTH = 20;
const FONT_SIZES = { regular: 19, large: 23 };
/** The gutters and card padding around a table. */
const ESTIMATED_MARGIN = 66;
const FOLLOW_END = { autoscrollToBottomThreshold: 0.2, startRenderingFromBottom: false };
const KEEP_OFFSET = { disabled: true };

export function DataTable<Row>({
  label,
  columns,
  rows,
  getKey,
  getDecoration,
  hasMarks = false,
  isLarge = false,
  isScrollable = false,
  isFollowingEnd = false,
}: DataTableProps<Row>): ReactElement {
  const dimensions = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [sort, setSort] = useState<TableSort>({ columnId: columns[0].id, isDescending: false });
  const listRef = useRef<FlashListRef<Row>>(null);
  const followsEnd = isFollowingEnd && sort.columnId === columns[0].id && !sort.isDescending;
  const rowLimit = useDeferredValue(Infinity, isScrollable ? Infinity : FIRST_PAINT_ROW_COUNT);
  const sortedRows = useMemo(
    () =>
      sortRows(
        rows,
        columns.find(column => column.id === sort.columnId) ?? columns[0],
        sort.isDescending,
      ),
    [rows, columns, sort],
  );

  // Digits follow the system font scale only as far as the columns have room for them.
  const markWidth = hasMarks ? MARK_WIDTH : 0;
  const totalWeight = sum(columns, column => column.weight);
  const cellsWidth = (measuredWidth ?? dimensions.width - ESTIMATED_MARGIN) - markWidth;
  const fontSize = Math.min(
    Math.floor(cellsWidth / totalWeight / NUMBER_METRICS.digitWidth),
    (isLarge ? FONT_SIZES.large : FONT_SIZES.regular) * Math.min(dimensions.fontScale, 1.6),
  );

  function handleLayout(event: LayoutChangeEvent): void {
    // A hidden screen or pager page measures 0, which would leave no room for the digits.
    setMeasuredWidth(event.nativeEvent.layout.width || undefined);
    if (followsEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <TableRow
        row={item}
        columns={columns}
        fontSize={fontSize}
        markWidth={markWidth}
        {...getDecoration?.(item)}
      />
    ),
    [columns, fontSize, markWidth, getDecoration],
  );

  return (
    <View
      role="table"
      aria-label={label}
      onLayout={handleLayout}
      style={isScrollable && styles.fill}
    >
      <TableHeader columns={columns} sort={sort} markWidth={markWidth} onSort={setSort} />
      {isScrollable ? (
        <FlashList
          // A new sort order starts at the top.
          key={`${sort.columnId}-${sort.isDescending}`}
          ref={listRef}
          role="rowgroup"

          data={sortedRows}
          keyExtractor={getKey}
          renderItem={renderRow}
          maintainVisibleContentPosition={followsEnd ? FOLLOW_END : KEEP_OFFSET}
        />
      ) : (
        sortedRows
          .slice(0, rowLimit)
          .map(row => <Fragment key={getKey(row)}>{renderRow({ item: row })}</Fragment>)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
