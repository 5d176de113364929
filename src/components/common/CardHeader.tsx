import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface CardHeaderProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, detail, trailing }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
