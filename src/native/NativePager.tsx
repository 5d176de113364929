import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../services/platform/Pager';

export function NativePager({
  initialPageIndex,
  isRightToLeft,
  onPageSelected,
  children,
  ref,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  useImperativeHandle(
    ref,
    () => ({ setPage: pageIndex => pagerRef.current?.setPage(pageIndex) }),
    [],
  );
  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      layoutDirection={isRightToLeft ? 'rtl' : 'ltr'}
      onPageSelected={event => onPageSelected(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
