import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, type Glyph } from '../../components';
import { spacing, useWindowClass } from '../../theme';

interface HomeTileProps {
  icon: Glyph;
  title: string;
  hint: string;
  onPress(): void;
}

export function HomeTile({ icon, title, hint, onPress }: HomeTileProps): ReactElement {
  const { isLandscape, isTablet } = useWindowClass();
  const phoneStyle = isLandscape && styles.lowCard;
  return (
    <Card
      aria-label={`${title}. ${hint}`}
      onPress={onPress}
      style={[styles.card, isTablet ? styles.tabletCard : phoneStyle]}
    >
      <IconTile icon={icon} size={isTablet ? 56 : 42} />
      <View style={styles.text}>
        <AppText variant={isTablet ? 'title' : 'heading'}>{title}</AppText>
        <AppText variant={isTablet ? 'body' : 'caption'} color="textSecondary">
          {hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.gap, padding: 14, paddingEnd: spacing.sm },
  lowCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  tabletCard: { justifyContent: 'space-between', padding: spacing.xl },
  text: { flexShrink: 1 },
});
