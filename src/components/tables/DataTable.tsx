import { sum } from 'd3-array';
import { Fragment, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { NUMBER_METRICS } from '../../theme';
import { MAX_FONT_SCALE } from '../common/AppText';
import { Button } from '../common/Button';
import { sortRows, type Column, type TableSort } from './columns';
import { ScrollingRows } from './ScrollingRows';
import { TableHeader } from './TableHeader';
import { TableRow, type RowDecoration } from './TableRow';

export interface DataTableProps<Row> {
  label: string;
  /** The first column numbers the rows, and is the initial sort order. */
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getKey(row: Row): string;
  getDecoration?(row: Row): RowDecoration;
  /** Reserves the space for `RowDecoration.mark`. */
  hasMarks?: boolean;
  /** In dp; the digits are smaller if the columns have no room for it. */
  maxFontSize?: number;
  /** Fills the parent and scrolls its rows, which are virtualised, under the header. */
  isScrollable?: boolean;
  /** The row in progress of a scrollable table. It is last in any order, and is kept in view. */
  currentRow?: Row | null;
}

/** A longer table that does not scroll starts collapsed, so that what follows it stays in reach. */
const MAX_EXPANDED_ROW_COUNT = 16;
const COLLAPSED_ROW_COUNT = 8;
const MARK_WIDTH = 20;
/** The gutters and card padding around a table. */
const ESTIMATED_MARGIN = 66;

export function DataTable<Row>({
  label,
  columns,
  rows,
  getKey,
  getDecoration,
  hasMarks = false,
  maxFontSize = 19,
  isScrollable = false,
  currentRow = null,
}: DataTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  const dimensions = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [sort, setSort] = useState<TableSort>({ columnId: columns[0].id, isDescending: false });
  const isInInitialOrder = sort.columnId === columns[0].id && !sort.isDescending;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isScrollable && !isExpanded && rows.length > MAX_EXPANDED_ROW_COUNT;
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
    maxFontSize * Math.min(dimensions.fontScale, MAX_FONT_SCALE),
  );

  function handleLayout(event: LayoutChangeEvent): void {
    // A hidden screen or pager page measures 0, which would leave no room for the digits.
    setMeasuredWidth(event.nativeEvent.layout.width || undefined);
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

  const header = useMemo(
    () => <TableHeader columns={columns} sort={sort} markWidth={markWidth} onSort={setSort} />,
    [columns, sort, markWidth],
  );

  return (
    <>
      <View
        role="table"
        aria-label={label}
        onLayout={handleLayout}
        style={isScrollable && styles.fill}
      >
        {header}
        {isScrollable ? (
          <ScrollingRows
            // A new sort order starts at the top.
            key={`${sort.columnId}-${sort.isDescending}`}
            rows={sortedRows}
            getKey={getKey}
            renderRow={renderRow}
            footer={currentRow && renderRow({ item: currentRow })}
            isFollowingEnd={currentRow !== null && isInInitialOrder}
          />
        ) : (
          sortedRows
            .slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined)
            .map(row => <Fragment key={getKey(row)}>{renderRow({ item: row })}</Fragment>)
        )}
      </View>
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          label={t('common.table.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
