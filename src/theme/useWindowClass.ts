import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
/** In dp at a font scale of 1. */
const MIN_REGULAR_WIDTH = 340;

export interface WindowClass {
  isLandscape: boolean;
  isTablet: boolean;
  /** A small phone, or a larger one with large text. */
  isNarrow: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  };
}
