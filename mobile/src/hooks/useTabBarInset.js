import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { useLayoutSize } from './useLayoutSize';

/** Returns the padding that keeps content clear of the home bar or the screen's bottom edge. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.ms);
}

/** Returns the padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + sizes.tabBar * useLayoutSize().scale + spacing.ms;
}
