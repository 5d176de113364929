import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { PagerProps } from '../../../src/services/platform/Pager';

/** Stands in for the native pager with CSS scroll snapping. */
export function ScrollPager({
  initialPageIndex,
  isRightToLeft,
  onPageSelected,
  children,
  ref,
}: PagerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const pageIndexRef = useRef(initialPageIndex);

  function scrollToPage(pageIndex: number): void {
    scrollerRef.current?.children[pageIndex].scrollIntoView({ block: 'nearest', inline: 'start' });
  }

  function selectPage(pageIndex: number): void {
    if (pageIndex !== pageIndexRef.current) {
      pageIndexRef.current = pageIndex;
      onPageSelected(pageIndex);
    }
  }

  useImperativeHandle(ref, () => ({
    setPage: pageIndex => {
      scrollToPage(pageIndex);
      selectPage(pageIndex);
    },
  }));

  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => scrollToPage(pageIndexRef.current));
    observer.observe(scrollerRef.current!);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={scrollerRef}
      dir={isRightToLeft ? 'rtl' : 'ltr'}
      style={SCROLLER_STYLE}
      onScrollEnd={({ currentTarget: { scrollLeft, clientWidth } }) => {
        if (clientWidth > 0) {
          selectPage(Math.round(Math.abs(scrollLeft) / clientWidth));
        }
      }}
    >
      {children.map(page => (
        <div key={page.key} style={PAGE_STYLE}>
          {page}
        </div>
      ))}
    </div>
  );
}

const SCROLLER_STYLE: CSSProperties = {
  display: 'flex',
  flex: '1 1 0',
  minHeight: 0,
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
};

const PAGE_STYLE: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  flexDirection: 'column',
  minWidth: 0,
  scrollSnapAlign: 'start',
};
