import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { Sheet } from '../overlays/Sheet';
import { getNextSort, type Column, type TableSort } from './columns';
import { SortArrow } from './SortArrow';

export interface SortProps<Row> {
  columns: readonly Column<Row>[];
  sort: TableSort;
  onSort(sort: TableSort): void;
}

/** Offers each order at the full touch size, which a phone cannot give to every column's title. */
export function SortMenuButton<Row>({ columns, sort, onSort }: SortProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sortedKey = sort.isDescending ? 'sortedDescending' : 'sortedAscending';

  function renderOption({ id, title, name = title }: Column<Row>): ReactElement {
    const isSorted = id === sort.columnId;
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={isSorted}
        title={isSorted ? t(`common.table.${sortedKey}`, { column: name }) : name}
        tone={isSorted ? 'accent' : undefined}
        trailing={isSorted ? <SortArrow sort={sort} size={18} /> : null}
        onPress={() => {
          setIsOpen(false);
          onSort(getNextSort(sort, id));
        }}
      />
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('common.table.sort')}
        haptic="light"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={ArrowUpDown} size={15} color="textSecondary" />
      </Touchable>
      <Sheet isVisible={isOpen} title={t('common.table.sort')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('common.table.sort')}>
          {isOpen && columns.map(renderOption)}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // It is wider than the first column, and takes the padding of the table's card.
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginStart: -spacing.lg,
    paddingStart: spacing.lg,
    paddingTop: spacing.md,
  },
});
