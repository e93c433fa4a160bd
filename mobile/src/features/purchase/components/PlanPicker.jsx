import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme';
import { PlanCard } from './PlanCard';

// The height of a PlanCard, so that nothing moves when the prices arrive.
const SKELETON_HEIGHT = 75;

/** Shows two skeleton cards while `products` is empty. */
export function PlanPicker({ products, selectedProduct, disabled, onSelect }) {
  if (products.length === 0) {
    return (
      <View style={styles.plans}>
        <View style={styles.skeleton} />
        <View style={styles.skeleton} />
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
    height: SKELETON_HEIGHT,
    borderRadius: radii.parentCard,
    backgroundColor: colors.glass,
  },
});
