import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import { PlanCard } from './PlanCard';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

// The height of a PlanCard, so that nothing moves when the prices arrive.
const SKELETON_HEIGHTS = { phone: 75, tablet: 88 };

/** Shows two skeleton cards while `products` is empty. */
export function PlanPicker({ products, selectedProduct, disabled, onSelect }) {
  const height = SKELETON_HEIGHTS[useLayoutSize().isTablet ? 'tablet' : 'phone'];
  if (products.length === 0) {
    return (
      <View style={styles.plans}>
        <View style={[styles.skeleton, { height }]} />
        <View style={[styles.skeleton, { height }]} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {products.map((product) => (
        <PlanCard
          key={product.productId}
          product={product}
          isSelected={product === selectedProduct}
          disabled={disabled && product !== selectedProduct}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { marginTop: spacing.sm, gap: spacing.ms },
  skeleton: {
    borderRadius: radii.parentCard,
    backgroundColor: colors.glass,
  },
});
