import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Icon, type Glyph } from '../icons/Icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { useAnnouncement } from './useAnnouncement';
import { useMinTextWidth } from './useMinTextWidth';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: Glyph;
  /** A countdown or a compact button. */
  trailing?: ReactNode;
}

export function Banner({ tone, title, message, icon, trailing }: BannerProps): ReactElement {
  useAnnouncement(title);
  // `trailing` moves to a line of its own if it leaves no room for a word of the message.
  const minWidth = useMinTextWidth('bodyStrong')(message ?? '');
  return (
    <Card tone={tone} style={styles.banner}>
      {icon && <Icon icon={icon} size={22} color={tone} />}
      <View accessible role="alert" style={[styles.text, trailing !== undefined && { minWidth }]}>
        <FittedText variant="bodyStrong">{title}</FittedText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
