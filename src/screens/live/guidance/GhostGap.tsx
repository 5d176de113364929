import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../../theme';
import { MeasuredView } from '../MeasuredView';
import { TileValue } from '../tiles/TileValue';

interface GhostGapProps {
  text: string;
  unit: string;
  color: Tone;
  align: 'flex-start' | 'flex-end';
}

const FONT_SIZE = 40;

/** A signed gap, which shrinks rather than clips when it has more digits than usual. */
export function GhostGap({ text, unit, color, align }: GhostGapProps): ReactElement {
  return (
    <MeasuredView style={[styles.gap, { alignItems: align }]}>
      {({ width }) => (
        <TileValue
          box={{ width, height: FONT_SIZE }}
          value={{ text, unit }}
          widestValue={{ text: '+88.8', unit: 'm' }}
          color={color}
        />
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  gap: { flex: 1, height: 48, justifyContent: 'center' },
});
