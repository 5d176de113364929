import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FittedText, IconTile, type Glyph } from '../../components';
import { spacing, useWindowClass } from '../../theme';

interface HomeTileProps {
  icon: Glyph;
  title: string;
  hint: string;
  /** Puts the icon beside the text instead of above it. */
  isHorizontal: boolean;
  onPress(): void;
}

export function HomeTile({
  icon,
  title,
  hint,
  isHorizontal,
  onPress,
}: HomeTileProps): ReactElement {
  const { isTablet } = useWindowClass();
  return (
    <Card
      aria-label={`${title}. ${hint}`}
      onPress={onPress}
      style={[styles.card, isTablet && styles.tabletCard, isHorizontal && styles.horizontalCard]}
    >
      <IconTile icon={icon} size={isTablet ? 56 : 42} />
      <View style={isHorizontal && styles.text}>
        <FittedText variant={isTablet ? 'title' : 'heading'}>{title}</FittedText>
        <AppText variant={isTablet ? 'body' : 'caption'} color="textSecondary">
          {hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.gap, padding: 14, paddingEnd: spacing.sm },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  tabletCard: { justifyContent: 'space-between', padding: spacing.xl },
  text: { flex: 1 },
});
