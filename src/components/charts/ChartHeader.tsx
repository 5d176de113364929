import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Label } from '../common/Label';
import { NumberText } from '../common/NumberText';

export interface ChartHeaderProps {
  title: string;
  /** The headline figure. */
  value?: string;
  /** Says what `value` is, such as the average. */
  valueLabel?: string;
  /** Font size of `value`, in dp. */
  valueSize?: number;
  unit?: string;
}

export const ChartHeader = memo(function ChartHeaderContent({
  title,
  value,
  valueLabel,
  valueSize = 26,
  unit,
}: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Label>{title}</Label>
        {valueLabel !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {valueLabel}
          </AppText>
        )}
      </View>
      {value !== undefined && <NumberText value={value} unit={unit} size={valueSize} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
