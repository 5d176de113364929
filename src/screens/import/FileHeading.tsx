import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components';
import { spacing } from '../../theme';

interface FileHeadingProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  name: string;
  caption?: string;
}

export function FileHeading({ icon, tone, name, caption }: FileHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
