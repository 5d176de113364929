import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Label } from './Label';

interface SectionLabelProps {
  title: string;
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Label role="heading" aria-level={2} style={styles.title}>
        {title}
      </Label>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
  },
});
