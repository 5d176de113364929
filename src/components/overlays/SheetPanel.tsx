import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing, useWindowClass } from '../../theme';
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
/** With less height, as in landscape with the keyboard open, the header and footer scroll too. */
const MIN_HEIGHT_FOR_FIXED_BARS = 240;

export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isTablet } = useWindowClass();
  const { opacity, transform } = useEntrance(ENTRANCE_OFFSET);
  const [hasFixedBars, setHasFixedBars] = useState(true);

  const headerBar = (
    <View style={styles.header}>
      <AppText variant="title" role="heading" numberOfLines={4} style={styles.fill}>
        {title}
      </AppText>
      <IconButton
        icon={X}
        label={t('common.actions.close')}
        variant="secondary"
        onPress={onClose}
      />
    </View>
  );
  const footerBar = footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      </Animated.View>
      <View
        onLayout={event =>
          setHasFixedBars(event.nativeEvent.layout.height >= MIN_HEIGHT_FOR_FIXED_BARS)
        }
        style={[
          styles.availableArea,
          { marginTop: insets.top + spacing.sm },
          isTablet && [styles.dialogArea, { marginBottom: bottomInset }],
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isTablet ? styles.dialog : { paddingBottom: bottomInset },
            { transform },
          ]}
        >
          {hasFixedBars && headerBar}
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {!hasFixedBars && headerBar}
            <View style={styles.content}>{children}</View>
            {!hasFixedBars && footerBar}
          </ScrollView>
          {hasFixedBars && footerBar}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  availableArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dialogArea: { justifyContent: 'center' },
  dialog: {
    maxWidth: sizes.maxDialogWidth,
    paddingBottom: spacing.lg,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    borderBottomWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingStart: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg },
}));
