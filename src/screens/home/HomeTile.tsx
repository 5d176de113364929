import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, type Glyph } from '../../components';
import { spacing } from '../../theme';

interface HomeTileProps {
  icon: Glyph;
  title: string;
  hint: string;
  onPress(): void;
}

export function HomeTile({ icon, title, hint, onPress }: HomeTileProps): ReactElement {
  return (
    <Card aria-label={`${title}. ${hint}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} size={42} />
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.gap,
    padding: 14,
    paddingEnd: spacing.sm,
  },
});
