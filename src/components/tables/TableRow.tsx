import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import type { Column } from './columns';
import { TableCell } from './TableCell';

export interface RowDecoration {
  /** An icon after the last column. */
  mark?: ReactNode;
  /** A line under the cells. */
  detail?: ReactNode;
  /** What `mark` and `detail` say, for screen readers. */
  description?: string;
}

interface TableRowProps<Row> extends RowDecoration {
  row: Row;
  columns: readonly Column<Row>[];
  fontSize: number;
  markWidth: number;
}

export function TableRow<Row>({
  row,
  columns,
  fontSize,
  markWidth,
  mark,
  detail,
  description,
}: TableRowProps<Row>): ReactElement {
  const styles = useStyles();
  const texts = columns.map(column => column.getText(row));
  const spokenCells = columns.map(
    (column, index) => `${column.name ?? column.title} ${texts[index]}`,
  );
  return (
    <View
      accessible
      role="row"
      aria-label={[...spokenCells, description].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.cells}>
        {columns.map((column, index) => (
          <TableCell
            key={column.id}
            text={texts[index]}
            tone={column.getTone?.(row)}
            isFirst={index === 0}
            weight={column.weight}
            fontSize={fontSize}
          />
        ))}
        <View style={[styles.mark, { width: markWidth }]}>{mark}</View>
      </View>
      {detail ? <View role="cell">{detail}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 2, paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  cells: { flexDirection: 'row', alignItems: 'center' },
  mark: { alignItems: 'flex-end' },
}));
