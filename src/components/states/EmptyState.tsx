import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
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
      <View style={styles.block}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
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
  actions: { minWidth: 220, paddingTop: spacing.sm },
});
