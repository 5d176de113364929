import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, NumberText } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';

interface NumberBadgeProps {
  value: number;
  /** Replaces the number with a tick. */
  isDone?: boolean;
}

export function NumberBadge({ value, isDone = false }: NumberBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isDone && styles.done]}>
      {isDone ? (
        <Icon icon={Check} color="onAccent" />
      ) : (
        <NumberText value={String(value)} size={18} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  done: { backgroundColor: colors.accent },
}));
