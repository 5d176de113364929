import { area, curveBasis, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';
import { TINT_OPACITIES, useTheme } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';
import type { Size } from './tileGrid';
import { TileText } from './TileText';

interface ForceCurveProps {
  box: Size;
}

const LINE_WIDTH = 3;
/** Leaves space between the higher peak and the label. */
const PEAK_HEIGHT_SHARE = 0.92;
const EMPTY_MESSAGE_LINE_HEIGHT = 24;

/** This stroke's force over time, drawn over the previous stroke's. */
export function ForceCurve({ box: { width, height } }: ForceCurveProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const curves = useLiveSelector(state => state.forceCurves);
  if (curves === null) {
    const lineCount = Math.max(1, Math.floor(height / EMPTY_MESSAGE_LINE_HEIGHT));
    return (
      <TileText align="center" numberOfLines={lineCount}>
        {t('live.forceCurve.empty')}
      </TileText>
    );
  }

  const { current } = curves;
  const previous = curves.previous ?? [];
  const maxForceN = Math.max(1, ...current, ...previous) / PEAK_HEIGHT_SHARE;
  const lastIndex = Math.max(current.length, previous.length, 2) - 1;
  const baseline = height - LINE_WIDTH;
  const getX = (_: number, index: number): number =>
    LINE_WIDTH + (index / lastIndex) * (width - 2 * LINE_WIDTH);
  const getY = (forceN: number): number =>
    baseline - (forceN / maxForceN) * (baseline - LINE_WIDTH);
  const createLine = line(getX, getY).curve(curveBasis);
  const createArea = area(getX, baseline, getY).curve(curveBasis);
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.border} />
      <Path d={createArea(current) ?? ''} fill={colors.accent} fillOpacity={TINT_OPACITIES.fill} />
      <Path
        d={createLine(previous) ?? ''}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={LINE_WIDTH / 2}
        strokeDasharray="4 5"
      />
      <Path
        d={createLine(current) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
