import { useWindowDimensions } from 'react-native';
import { useWindowClass } from '../../theme';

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
  const { fontScale } = useWindowDimensions();
  const { isLandscape, isTablet } = useWindowClass();
  const deviceScale = isTablet ? TABLET_SCALE : 1;
  return {
    isLandscape,
    deviceScale,
    textScale: deviceScale * Math.min(fontScale, MAX_FONT_SCALE),
  };
}
