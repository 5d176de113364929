import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing, useWindowClass } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { getNextSort, type Column } from './columns';
import { SortArrow } from './SortArrow';
import { SortMenuButton, type SortProps } from './SortMenuButton';

interface TableHeaderProps<Row> extends SortProps<Row> {
  markWidth: number;
}

/** Some languages write a rate as `aps./min`, which is wider than its column. */
function allowBreakAfterSlash(title: string): string {
  return title.replace('/', '/\u200b');
}

/** A title is a shortcut to its column's order. The row numbers have the sort menu for a title. */
export function TableHeader<Row>({
  columns,
  sort,
  markWidth,
  onSort,
}: TableHeaderProps<Row>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const sortedKey = sort.isDescending ? 'sortedDescending' : 'sortedAscending';
  const [numberColumn, ...valueColumns] = columns;

  function renderTitle({ id, title, name = title, weight }: Column<Row>): ReactElement {
    const isSorted = id === sort.columnId;
    return (
      <View key={id} role="columnheader" style={{ flex: weight }}>
        <Touchable
          aria-label={t(`common.table.${isSorted ? sortedKey : 'sortBy'}`, { column: name })}
          haptic="light"
          onPress={() => onSort(getNextSort(sort, id))}
          style={styles.button}
        >
          {isSorted && <SortArrow sort={sort} size={12} />}
          <AppText
            variant="label"
            color={isSorted ? 'accent' : 'textSecondary'}
            align="end"
            maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
            style={styles.title}
          >
            {allowBreakAfterSlash(title)}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <View role="row" style={[styles.row, { paddingEnd: markWidth }]}>
      <View role="columnheader" style={[styles.menuCell, { flex: numberColumn.weight }]}>
        <SortMenuButton columns={columns} sort={sort} onSort={onSort} />
      </View>
      {valueColumns.map(renderTitle)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Rows scroll under this border. It covers that of the first row.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    marginBottom: -1,
    borderColor: colors.border,
  },
  menuCell: { zIndex: 1 },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
  },
  // Units keep their own case.
  title: { flexShrink: 1, textTransform: 'none', letterSpacing: 0 },
}));
