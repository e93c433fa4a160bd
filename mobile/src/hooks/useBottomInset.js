import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the padding that keeps content clear of the home bar or the screen's bottom edge. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.ms);
}
