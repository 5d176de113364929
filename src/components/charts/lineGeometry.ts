import { quantileSorted } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { clampValue } from '../../domain/arithmetic';
import type { ChartPoint } from '../../domain/chartSeries';
import { downsampleIntoSegments, type ChartRange, type PlotPoint } from './series';

export interface PlotSize {
  width: number;
  height: number;
}

export interface SeriesOptions {
  /** Ascending in x; a null y is a gap. */
  points: readonly ChartPoint[];
  /** Defaults to the range of the points. */
  xRange?: ChartRange;
  /** Draws lower values higher, as for pace. */
  isInverted?: boolean;
  /** The least range of the y axis, so that noise in a steady value does not fill the chart. */
  minSpanY?: number;
  /** Keeps this value on the y axis, marks it, and fills the area towards it. */
  baselineY?: number;
}

export interface LineGeometry extends PlotSize {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  yTicks: number[];
  linePath: string;
  areaPath: string;
  lastPoint: PlotPoint;
}

const BUCKET_COUNT = 120;
/** Room for the end dot and for half of a tick label, in dp. */
const PLOT_INSET = 6;
const MIN_TICK_SPACING = 30;
const OUTLIER_QUANTILE = 0.1;

/**
 * Returns the values at the bottom and the top of the y axis. Peaks always fit; a few very poor
 * values, such as the pace of a first stroke, are cut off so that they do not flatten the rest.
 */
export function computeYDomain(
  values: readonly number[],
  { isInverted = false, minSpanY = 1, baselineY }: Omit<SeriesOptions, 'points'>,
): [bottom: number, top: number] {
  const sign = isInverted ? -1 : 1;
  const heights = values.map(value => value * sign).sort((first, second) => first - second);
  let top = heights[heights.length - 1];
  let bottom = heights[0];
  if (baselineY === undefined) {
    const typicalLow = quantileSorted(heights, OUTLIER_QUANTILE) ?? bottom;
    bottom = Math.max(bottom, typicalLow - Math.max(top - typicalLow, minSpanY));
  } else {
    top = Math.max(top, baselineY * sign);
    bottom = Math.min(bottom, baselineY * sign);
  }
  const padding = Math.max(minSpanY - (top - bottom), (top - bottom) * 0.1) / 2;
  return [(bottom - padding) * sign, (top + padding) * sign];
}

/** d3 treats the count as a hint, and the single tick that it can return would not show the scale. */
function listTicks(yScale: LineGeometry['yScale'], height: number): number[] {
  const count = clampValue(Math.floor(height / MIN_TICK_SPACING), 2, 4);
  const ticks = yScale.ticks(count);
  if (ticks.length > 1) {
    return ticks;
  }
  const finerTicks = yScale.ticks(2 * count);
  return [finerTicks[0], finerTicks[finerTicks.length - 1]];
}

/** `options.points` must have at least one value. */
export function computeLineGeometry(
  options: SeriesOptions,
  { width, height }: PlotSize,
): LineGeometry {
  const { points, xRange, baselineY } = options;
  const segments = downsampleIntoSegments(points, BUCKET_COUNT);
  const plotPoints = segments.flat();
  const xScale = scaleLinear(
    [xRange?.start ?? points[0].x, xRange?.end ?? points[points.length - 1].x],
    [1, width - PLOT_INSET],
  ).clamp(true);
  const yDomain = computeYDomain(
    plotPoints.map(point => point.y),
    options,
  );
  const yScale = scaleLinear(yDomain, [height - PLOT_INSET, PLOT_INSET]).clamp(true);

  const getX = (point: PlotPoint): number => xScale(point.x);
  const getY = (point: PlotPoint): number => yScale(point.y);
  const createLinePath = line(getX, getY).digits(1);
  const linePaths = segments.map(segment => createLinePath(segment) ?? '');
  // An area is its line, closed along the base, so that each point is formatted only once.
  const baseY = yScale(baselineY ?? yDomain[0]).toFixed(1);
  const areaPaths = segments.map(
    ([first], index) => `${linePaths[index]}V${baseY}H${getX(first).toFixed(1)}Z`,
  );
  return {
    width,
    height,
    xScale,
    yScale,
    yTicks: listTicks(yScale, height),
    linePath: linePaths.join(''),
    areaPath: areaPaths.join(''),
    lastPoint: plotPoints[plotPoints.length - 1],
  };
}
