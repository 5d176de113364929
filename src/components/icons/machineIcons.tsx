import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MachineType } from '../../domain/workout';
import type { Glyph, GlyphProps } from './Icon';

/** Each machine is drawn from the side on Lucide's 24-unit grid: a flywheel and a frame. */
function createMachineGlyph(
  flywheel: { cx: number; cy: number; r: number },
  framePath: string,
): Glyph {
  return function MachineGlyph({ size = 24, color, strokeWidth = 2 }: GlyphProps): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth * 0.85}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle {...flywheel} />
        <Path d={`M${flywheel.cx} ${flywheel.cy}h.01${framePath}`} />
      </Svg>
    );
  };
}

export const MACHINE_ICONS: Record<MachineType, Glyph> = {
  rower: createMachineGlyph(
    { cx: 5.5, cy: 12.5, r: 4 },
    'M9.2 14.5l2 1H22.5M21 15.5V19M5.5 16.5V19M3 19h5M15 12.5h4M17 12.5v3M7.5 9l3-3.5M9.5 4.5h3',
  ),
  ski: createMachineGlyph(
    { cx: 12, cy: 16, r: 3.5 },
    'M12 12.5V5M6 2.5L12 5l6-2.5M6 2.5v6M18 2.5v6M4.5 10l3-1.5M19.5 10l-3-1.5M5 22h14M12 19.5V22',
  ),
  bike: createMachineGlyph(
    { cx: 7, cy: 14.5, r: 4 },
    'M8 10.5L7 4H3.5M11 15.5l4.5 1L18 7M15.5 7h5M15.5 16.5L18 21M7 18.5V21M3.5 21h17',
  ),
};
