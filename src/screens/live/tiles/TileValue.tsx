import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Digits, useLeftToRightRow } from '../../../components';
import { MISSING_VALUE } from '../../../i18n/format';
import { spacing, type ForegroundColorName } from '../../../theme';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { useIsDataStale } from '../status/useLiveStatus';
import { useDisplay } from '../useDisplay';
import type { ValueText } from './quantities';
import type { Size } from './tileGrid';
import { TileText } from './TileText';
import { fitValue, measureUnitEm } from './valueSize';

interface TileValueProps {
  box: Size;
  value: ValueText;
  widestValue: ValueText;
  color?: ForegroundColorName;
  unitColor?: ForegroundColorName;
  /** Replaces `color` with the colour of a heart-rate zone. */
  zoneColor?: string;
}

/** Leading of the number font above and below its digits that is trimmed, in em. */
const TRIM_EM = { top: 0.2, bottom: 0.09 };
/** Below this box width, in dp, the unit takes the smallest text size. */
const MIN_WIDTH_FOR_REGULAR_UNIT = 110;

/** A value at the largest size at which its widest text fits `box`; dimmed unless current. */
export function TileValue({
  box,
  value,
  widestValue,
  color,
  unitColor,
  zoneColor,
}: TileValueProps): ReactElement {
  const { textScale } = useDisplay();
  const unitOrder = useLeftToRightRow();
  const isDimmed = useIsDataStale() || value.text.startsWith(MISSING_VALUE);
  const unitVariant = box.width < MIN_WIDTH_FOR_REGULAR_UNIT ? 'small' : 'unit';
  const unitWidth = measureUnitEm(widestValue.unit) * TEXT_VARIANTS[unitVariant].fontSize;
  const { fontSize, hasSuffix } = fitValue(box, {
    text: value.text,
    widestText: widestValue.text,
    suffixWidth: value.unit === '' ? 0 : unitWidth * textScale + spacing.xs,
  });
  const trim = { marginTop: -TRIM_EM.top * fontSize, marginBottom: -TRIM_EM.bottom * fontSize };
  return (
    <View style={[styles.row, unitOrder, trim]}>
      <Digits
        value={value.text}
        size={fontSize}
        isScalable={false}
        color={color ?? (isDimmed ? 'textSecondary' : 'textPrimary')}
        style={zoneColor !== undefined && { color: zoneColor }}
      />
      {hasSuffix && (
        <TileText variant={unitVariant} color={unitColor}>
          {value.unit}
        </TileText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', gap: spacing.xs },
});
