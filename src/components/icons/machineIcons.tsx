import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MachineType } from '../../domain/workout';
import type { Glyph, GlyphProps } from './Icon';

/** Each machine is drawn on Lucide's 24-unit grid: a flywheel and a frame. */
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
    { cx: 5, cy: 13, r: 3.5 },
    'M8 15h14.5M21 15v4M4 16.5L3 19M14.5 12h4M7 10l2.5-4h2',
  ),
  ski: createMachineGlyph(
    { cx: 12, cy: 16, r: 3.5 },
    'M12 12.5V3M5 12.5V10l2-7h10l2 7v2.5M6 22h12M12 19.5V22',
  ),
  bike: createMachineGlyph(
    { cx: 7, cy: 14.5, r: 4 },
    'M8 10.5L7 4H3.5M11 15.5l4.5 1L18 7M15.5 7h5M15.5 16.5L18 21M7 18.5V21M3.5 21h17',
  ),
};
