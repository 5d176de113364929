import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** Returns the space that keeps content clear of the home bar, or of the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
