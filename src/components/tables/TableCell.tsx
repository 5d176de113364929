import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { Digits } from '../common/Digits';

interface TableCellProps {
  text: string;
  tone: Tone | undefined;
  isFirst: boolean;
  weight: number;
  fontSize: number;
}

/** Memoised, because a live table renders all its rows again when only the last one changes. */
export const TableCell = memo(function TableCellContent({
  text,
  tone,
  isFirst,
  weight,
  fontSize,
}: TableCellProps): ReactElement {
  return (
    <View role="cell" style={[isFirst ? styles.firstCell : styles.cell, { flex: weight }]}>
      <Digits
        value={text}
        size={fontSize}
        isScalable={false}
        color={tone ?? (isFirst ? 'textSecondary' : 'textPrimary')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  firstCell: { alignItems: 'flex-start' },
  cell: { alignItems: 'flex-end' },
});
