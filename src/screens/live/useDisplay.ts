import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const TABLET_TEXT_SCALE = 1.4;
const MAX_FONT_SCALE = 1.3;

interface Display {
  isLandscape: boolean;
  /** Factor for the labels and units inside tiles; it includes the system's font scale. */
  textScale: number;
}

export function useDisplay(): Display {
  const { width, height, fontScale } = useWindowDimensions();
  const deviceScale = Math.min(width, height) >= MIN_TABLET_SIDE ? TABLET_TEXT_SCALE : 1;
  return {
    isLandscape: width > height,
    textScale: deviceScale * Math.min(fontScale, MAX_FONT_SCALE),
  };
}
