import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Screen, useBottomInset, type Header } from '../../components';
import { sizes, spacing, useWindowClass } from '../../theme';

/** What the scroll view or list of a pane must apply. */
export interface PaneListProps {
  /** The overview if there is one pane, and otherwise null. */
  header: ReactNode;
  contentContainerStyle: ViewStyle;
}

interface TwoPaneListScreenProps extends ComponentProps<typeof Header> {
  /** Remounts when the phone rotates, so it must hold no unsaved input. */
  overview: ReactNode;
  footer?: ReactNode;
  renderList(listProps: PaneListProps): ReactElement;
}

interface TwoPaneScreenProps extends Omit<TwoPaneListScreenProps, 'renderList'> {
  children: ReactNode;
}

interface PaneProps extends Pick<TwoPaneListScreenProps, 'footer' | 'renderList'> {
  header: ReactNode;
  style?: ViewStyle;
}

export function useHasTwoPanes(): boolean {
  const { width } = useWindowDimensions();
  return useWindowClass().isLandscape && width >= sizes.maxContentWidth;
}

function renderScrollView(
  { header, contentContainerStyle }: PaneListProps,
  children?: ReactNode,
): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentContainerStyle, styles.scrollContent]}
    >
      {header}
      {children}
    </ScrollView>
  );
}

function Pane({ header, footer, renderList, style }: PaneProps): ReactElement {
  const { isTablet } = useWindowClass();
  const bottomInset = useBottomInset();
  const contentContainerStyle = {
    paddingHorizontal: spacing.lg,
    paddingBottom: footer ? spacing.sm : bottomInset,
  };
  return (
    <View style={[styles.fill, style]}>
      {/* On a tablet the footer follows short content, since the bottom edge is far from it. */}
      <View style={isTablet && footer ? styles.contentSized : styles.fill}>
        {renderList({ header, contentContainerStyle })}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </View>
  );
}

/** A `TwoPaneScreen` whose content is a virtualised list. */
export function TwoPaneListScreen({
  overview,
  footer,
  renderList,
  ...headerProps
}: TwoPaneListScreenProps): ReactElement {
  const hasTwoPanes = useHasTwoPanes();
  return (
    <Screen {...headerProps} isScrollable={false} isWide={hasTwoPanes}>
      <View style={styles.panes}>
        {hasTwoPanes && (
          <Pane
            header={overview}
            footer={footer}
            renderList={renderScrollView}
            style={styles.overviewPane}
          />
        )}
        <Pane
          header={hasTwoPanes ? null : overview}
          footer={hasTwoPanes ? null : footer}
          renderList={renderList}
        />
      </View>
    </Screen>
  );
}

/**
 * A screen whose `overview` scrolls above its content in portrait. In landscape the overview and the
 * footer have a pane of their own, so that the content gets the full height.
 */
export function TwoPaneScreen({ children, ...screenProps }: TwoPaneScreenProps): ReactElement {
  return (
    <TwoPaneListScreen
      {...screenProps}
      renderList={listProps => renderScrollView(listProps, children)}
    />
  );
}

const styles = StyleSheet.create({
  // The gutter is inside each scroll view, which keeps the scroll indicator off the cards.
  panes: { flex: 1, flexDirection: 'row', marginHorizontal: -spacing.lg },
  overviewPane: { marginEnd: -spacing.lg },
  fill: { flex: 1 },
  contentSized: { flexShrink: 1 },
  scrollContent: { gap: spacing.gap },
  footer: { gap: spacing.sm, paddingTop: spacing.gap, paddingHorizontal: spacing.lg },
});
