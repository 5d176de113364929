import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AxisLabel } from './AxisLabel';

interface YAxisLabelProps {
  text: string;
  /** The tick's distance from the top of the plot, in dp. */
  y: number;
}

const HALF_HEIGHT = 7;

export const YAxisLabel = memo(function YAxisLabelContent({
  text,
  y,
}: YAxisLabelProps): ReactElement {
  return <AxisLabel style={[styles.label, { top: y - HALF_HEIGHT }]}>{text}</AxisLabel>;
});

const styles = StyleSheet.create({
  label: { position: 'absolute', end: 0 },
});
