import { memo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

interface PlotGradientProps {
  id: string;
  height: number;
  color: string;
  belowBaselineColor: string;
  /** The baseline's distance from the top, as a fraction of `height`. */
  baselineOffset: number | undefined;
}

/** With a baseline, two solid colours that meet there; otherwise `color`, fading out downwards. */
export const PlotGradient = memo(function PlotGradientContent({
  id,
  height,
  color,
  belowBaselineColor,
  baselineOffset,
}: PlotGradientProps): ReactElement {
  const stops =
    baselineOffset === undefined
      ? [1, 0].map((stopOpacity, offset) => ({ offset, stopColor: color, stopOpacity }))
      : [color, belowBaselineColor].map(stopColor => ({ offset: baselineOffset, stopColor }));
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
        {stops.map((stop, index) => (
          <Stop key={index} {...stop} />
        ))}
      </LinearGradient>
    </Defs>
  );
});
