import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components';
import { spacing } from '../../../theme';

interface ChipGroupProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role, children }: ChipGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Label aria-hidden>{label}</Label>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
