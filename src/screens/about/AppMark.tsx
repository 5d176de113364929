import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The letter of assets/icon.svg. */
const MARK_PATH =
  'M69.56,33.58L52.46,33.58C45.69,33.58 38.83,39.06 37.14,45.83C35.45,52.60 39.56,58.09 46.33,58.09L51.74,58.09L53.79,49.91L48.37,49.91C46.12,49.91 44.74,48.09 45.31,45.83C45.87,43.57 48.16,41.75 50.41,41.75L67.51,41.75ZM72.03,33.58L76.78,33.58L74.73,41.75L69.98,41.75ZM38.44,74.42L55.54,74.42C62.31,74.42 69.17,68.94 70.86,62.17C72.55,55.40 68.44,49.91 61.67,49.91L56.26,49.91L54.21,58.09L59.63,58.09C61.88,58.09 63.26,59.91 62.69,62.17C62.13,64.43 59.84,66.25 57.59,66.25L40.49,66.25ZM35.97,74.42L31.22,74.42L33.27,66.25L38.02,66.25Z';

export function AppMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="30 30 48 48">
      <Path d={MARK_PATH} fill={colors.accent} />
    </Svg>
  );
}
