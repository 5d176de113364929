import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  getTintedSurface,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  /** Tints the card to show a state. */
  tone?: Tone;
  /** Makes the whole card a button; it must then contain no other control. */
  onPress?(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ tone, onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, tone && getTintedSurface(colors[tone]), style];
  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return (
    <View
      role={viewProps['aria-label'] === undefined ? undefined : 'group'}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
