import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../theme';
import { Chip, type ChipProps } from './Chip';

interface StatusChipProps extends Pick<ChipProps, 'label' | 'onPress' | 'aria-label'> {
  /** Colours the dot. */
  tone: Tone;
}

export function StatusChip({ tone, ...chipProps }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Chip
      {...chipProps}
      leading={<View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
