import { sizes, spacing } from '../theme';
import { useBottomInset } from './useBottomInset';
import { useLayoutSize } from './useLayoutSize';

/** Returns the padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + sizes.tabBar * useLayoutSize().scale + spacing.ms;
}
