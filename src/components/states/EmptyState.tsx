import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { FittedText } from '../common/FittedText';
import { IconTile } from '../common/IconTile';
import type { Glyph } from '../icons/Icon';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} tone={tone} />
      <View style={[styles.block, styles.text]}>
        <FittedText variant="heading" align="center">
          {title}
        </FittedText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={[styles.block, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  block: { maxWidth: 280, gap: spacing.sm },
  text: { width: '100%' },
  actions: { minWidth: 220, paddingTop: spacing.sm },
});
