import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import type { Column, TableSort } from './columns';

interface TableHeaderProps<Row> {
  columns: readonly Column<Row>[];
  sort: TableSort;
  markWidth: number;
  onSort(sort: TableSort): void;
}

/** The first column holds only a row number, so it is the narrowest. */
const FIRST_COLUMN_HIT_SLOP = spacing.sm;

export function TableHeader<Row>({
  columns,
  sort,
  markWidth,
  onSort,
}: TableHeaderProps<Row>): ReactElement {
  const { t } = useTranslation();
  const sortedKey = sort.isDescending ? 'sortedDescending' : 'sortedAscending';
  return (
    <View role="row" style={[styles.row, { paddingEnd: markWidth }]}>
      {columns.map(({ id, title, name = title, weight }, columnIndex) => {
        const isSorted = id === sort.columnId;
        return (
          <View key={id} role="columnheader" style={{ flex: weight }}>
            <Touchable
              aria-label={t(`common.table.${isSorted ? sortedKey : 'sortBy'}`, { column: name })}
              haptic="light"
              hitSlop={columnIndex === 0 ? FIRST_COLUMN_HIT_SLOP : undefined}
              onPress={() => onSort({ columnId: id, isDescending: isSorted && !sort.isDescending })}
              style={[styles.button, columnIndex === 0 && styles.firstButton]}
            >
              {isSorted && (
                <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={12} color="accent" />
              )}
              <AppText
                variant="label"
                color={isSorted ? 'accent' : 'textSecondary'}
                align="end"
                maxFontSizeMultiplier={1.2}
                style={styles.title}
              >
                {title}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
  },
  firstButton: { flexDirection: 'row-reverse' },
  // Units keep their own case.
  title: { flexShrink: 1, textTransform: 'none', letterSpacing: 0 },
});
