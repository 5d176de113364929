import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing, type ForegroundColorName } from '../../../theme';
import { useIsDataStale } from '../status/useLiveStatus';
import { useDisplay } from '../useDisplay';
import { fitLabel } from './labelFit';
import type { Size } from './tileGrid';
import { TileSurface, type TileProps } from './TileSurface';
import { TileText } from './TileText';

interface TileCardProps extends TileProps {
  description: string;
  label: string;
  labelUnit?: string;
  labelColor?: ForegroundColorName;
  /** Stands at the end of the label's line. */
  badge?: ReactNode;
  /** Omitted when the tile is too low for it. `height` is in dp at a text scale of 1. */
  footer?: { height: number; content: ReactNode };
  isCentered?: boolean;
  surface?: Pick<ViewStyle, 'backgroundColor' | 'borderColor'>;
  /** Receives the size that is left between the label and the footer. */
  children(box: Size): ReactNode;
}

/** Reserved beside the label for a badge; a badge with more text needs a wide tile. */
const BADGE_WIDTH = 22;
const UNIT_CHARACTER_WIDTH = 6.5;
const BORDER_WIDTH = 1;
const MIN_SIZE_FOR_FULL_PADDING: Size = { width: 150, height: 110 };
const MIN_WIDTH_FOR_LABEL_UNIT = 130;
const MIN_BOX_HEIGHT_WITH_FOOTER = 64;

export function TileCard({
  label,
  labelUnit = '',
  labelColor,
  badge,
  footer,
  isCentered = false,
  surface,
  children,
  ...surfaceProps
}: TileCardProps): ReactElement {
  const styles = useStyles();
  const { deviceScale, textScale } = useDisplay();
  const isStale = useIsDataStale();
  const { width, height } = surfaceProps.frame;
  const paddingHorizontal =
    width < MIN_SIZE_FOR_FULL_PADDING.width ? spacing.gap : spacing.lg * deviceScale;
  const paddingVertical =
    height < MIN_SIZE_FOR_FULL_PADDING.height ? spacing.sm : spacing.md * deviceScale;
  const boxWidth = width - 2 * (paddingHorizontal + BORDER_WIDTH);
  const unit = width < MIN_WIDTH_FOR_LABEL_UNIT ? '' : labelUnit;
  const reservedWidth = (badge ? BADGE_WIDTH : 0) + unit.length * UNIT_CHARACTER_WIDTH;
  const fit = fitLabel(label, boxWidth - reservedWidth * textScale, 'label', textScale);
  const bodyHeight = height - 2 * (paddingVertical + BORDER_WIDTH) - fit.height;
  const footerHeight = (footer?.height ?? 0) * textScale;
  const hasFooter = bodyHeight - footerHeight >= MIN_BOX_HEIGHT_WITH_FOOTER;
  const box = {
    width: boxWidth,
    height: hasFooter ? bodyHeight - footerHeight : bodyHeight,
  };
  return (
    <TileSurface
      {...surfaceProps}
      style={[
        styles.card,
        { paddingHorizontal, paddingVertical },
        isStale && styles.stale,
        surface,
      ]}
    >
      <View style={[styles.header, { height: fit.height }]}>
        <TileText
          variant={fit.variant}
          numberOfLines={fit.lineCount}
          color={labelColor}
          style={[styles.label, { fontSize: fit.fontSize }]}
        >
          {label}
        </TileText>
        <TileText variant="small" color={labelColor} style={styles.labelUnit}>
          {unit}
        </TileText>
        {badge}
      </View>
      <View style={[styles.body, isCentered && styles.centered]}>{children(box)}</View>
      {footer && hasFooter && (
        <View style={[styles.footer, { height: footerHeight }]}>{footer.content}</View>
      )}
    </TileSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stale: { backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  labelUnit: { flexGrow: 1, flexShrink: 0 },
  body: { flex: 1, justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  footer: { justifyContent: 'flex-end' },
}));
