import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself; it then extends under the home bar. */
  isScrollable?: boolean;
  /** Allows a width for several columns instead of one. */
  isWide?: boolean;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  isScrollable = true,
  isWide = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Cut-outs do not mirror with the language, so both sides take the larger inset.
  const safeArea = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const column = [styles.column, isWide && styles.wideColumn];
  const bottomInset = { paddingBottom: useBottomInset() };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      {title !== undefined && (
        <View style={[column, styles.header]}>
          <Header title={title} onBack={onBack} actions={actions} />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            footer ? styles.aboveFooter : bottomInset,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixedContent]}>{children}</View>
      )}
      {footer ? <View style={[column, styles.footer, bottomInset]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  wideColumn: { maxWidth: 1.5 * sizes.maxContentWidth },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.gap },
  content: { flexGrow: 1, gap: spacing.gap },
  fixedContent: { flex: 1, gap: spacing.gap },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.gap },
}));
