import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const TABLET_SCALE = 1.4;
const MAX_FONT_SCALE = 1.3;

interface Display {
  isLandscape: boolean;
  /** Above 1 on a tablet. */
  deviceScale: number;
  /** Factor for the labels and units inside tiles; it includes the system's font scale. */
  textScale: number;
}

export function useDisplay(): Display {
  const { width, height, fontScale } = useWindowDimensions();
  const deviceScale = Math.min(width, height) >= MIN_TABLET_SIDE ? TABLET_SCALE : 1;
  return {
    isLandscape: width > height,
    deviceScale,
    textScale: deviceScale * Math.min(fontScale, MAX_FONT_SCALE),
  };
}
