import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useBottomInset } from '../common/useBottomInset';
import { useEntrance } from './useEntrance';

export interface SheetPanelProps {
  title: string;
  /** Called by the close button, the scrim and Android's Back. */
  onClose(): void;
  children?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

const ENTRANCE_OFFSET = 80;

export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const entrance = useEntrance(ENTRANCE_OFFSET);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: entrance.opacity }]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom, transform: entrance.transform }]}
      >
        <View style={styles.header}>
          <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('common.actions.close')}
            variant="secondary"
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingStart: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg },
}));
