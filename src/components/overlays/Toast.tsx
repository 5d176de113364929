import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';
import { useEntrance } from './useEntrance';

const TOAST_ICONS = {
  success: CircleCheck,
  danger: CircleAlert,
  warning: CircleAlert,
  accent: Info,
};

export type ToastTone = keyof typeof TOAST_ICONS;

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(-spacing.xl);
  return (
    <Animated.View style={[styles.container, { top: insets.top + spacing.sm }, entrance]}>
      <View accessible role="alert" style={[styles.toast, { borderColor: colors[tone] }]}>
        <Icon icon={TOAST_ICONS[tone]} color={tone} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  message: { flex: 1 },
}));
