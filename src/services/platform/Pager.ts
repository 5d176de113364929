import type { ReactElement, Ref } from 'react';

export interface PagerHandle {
  setPage(pageIndex: number): void;
}

/** A horizontal pager that fills its parent; each child is one page. */
export interface PagerProps {
  initialPageIndex: number;
  isRightToLeft: boolean;
  onPageSelected(pageIndex: number): void;
  children: ReactElement[];
  ref?: Ref<PagerHandle>;
}
