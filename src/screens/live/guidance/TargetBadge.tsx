import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { spacing } from '../../../theme';
import { TileText } from '../tiles/TileText';
import type { TargetStatus } from './useTargetStatus';

interface TargetBadgeProps {
  target: TargetStatus;
  hasText: boolean;
}

const ICONS = { success: Check, danger: X, textSecondary: Target };

export function TargetBadge({ target, hasText }: TargetBadgeProps): ReactElement {
  const color = target.tone ?? 'textSecondary';
  return (
    <View accessible role="img" aria-label={target.description} style={styles.badge}>
      <Icon icon={ICONS[color]} size={16} color={color} />
      {hasText && (
        <TileText variant="captionStrong" color={color}>
          {target.label}
        </TileText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
