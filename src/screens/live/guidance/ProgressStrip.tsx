import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FittedText } from '../../../components';
import { spacing, type Tone } from '../../../theme';

interface ProgressStripProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Lays the strip out in one line. */
  isWide: boolean;
  /** Stands at the end of the title's line. */
  figure: ReactNode;
  /** The picture of the progress. */
  children: ReactNode;
}

export function ProgressStrip({
  title,
  subtitle,
  tone = 'accent',
  isWide,
  figure,
  children,
}: ProgressStripProps): ReactElement {
  return (
    <Card aria-label={title} style={[styles.card, isWide && styles.wideCard]}>
      <View style={styles.row}>
        <View style={isWide ? styles.fixedText : styles.text}>
          <FittedText variant="label" color={tone}>
            {title}
          </FittedText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {isWide && <View style={styles.text}>{children}</View>}
        <View style={[styles.figure, isWide && styles.fixedText]}>{figure}</View>
      </View>
      {!isWide && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.gap },
  wideCard: { paddingVertical: spacing.xs },
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  fixedText: { width: '27%' },
  figure: { alignItems: 'flex-end' },
});
