import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NUMBER_METRICS, spacing, useWindowClass, type Tone } from '../../theme';
import { WORD_WIDTH_MARGIN } from '../../theme/typography';
import { AppText } from './AppText';
import { MAX_NUMBER_FONT_SCALE } from './Digits';
import { NumberText } from './NumberText';
import { useMinTextWidth } from './useMinTextWidth';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  /** A remark under the value. */
  caption?: string;
}

interface FigureStripProps {
  figures: readonly Figure[];
  /** Wraps into a grid of equal columns; without it the figures share one row if they fit. */
  columnCount?: number;
  size?: number;
  labelColor?: Tone;
}

export function FigureStrip({
  figures,
  columnCount,
  size = 24,
  labelColor = 'textSecondary',
}: FigureStripProps): ReactElement {
  const { isNarrow } = useWindowClass();
  // Four figures would wrap into three and one.
  const isTwoByTwo = figures.length === 4 && (columnCount === 3 || isNarrow);
  const gridColumnCount = isTwoByTwo ? 2 : columnCount;
  const getMinTextWidth = useMinTextWidth('caption');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_NUMBER_FONT_SCALE);
  const cellStyle =
    gridColumnCount === undefined
      ? styles.flexibleCell
      : { width: `${Math.floor(100 / gridColumnCount)}%` as const };

  function getMinCellWidth({ label, value, unit }: Figure): number {
    const digitsWidth = value.length * NUMBER_METRICS.digitWidth * size * fontScale;
    const unitWidth = unit === undefined ? 0 : spacing.xs + getMinTextWidth(unit);
    return (
      Math.max(getMinTextWidth(label) * WORD_WIDTH_MARGIN, digitsWidth + unitWidth) + spacing.sm
    );
  }

  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, unit, tone, caption }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, value, unit, caption].filter(Boolean).join(' ')}
          style={[
            styles.cell,
            cellStyle,
            gridColumnCount !== undefined && { minWidth: getMinCellWidth({ label, value, unit }) },
          ]}
        >
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
          <NumberText value={value} unit={unit} size={size} color={tone} unitColor={labelColor} />
          {caption !== undefined && (
            <AppText variant="small" color={labelColor}>
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { justifyContent: 'space-between', paddingEnd: spacing.sm },
  flexibleCell: { flexGrow: 1, minWidth: '22%', paddingEnd: spacing.md },
});
