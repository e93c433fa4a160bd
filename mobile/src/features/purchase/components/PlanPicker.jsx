import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { colors, radii, spacing } from '../../../theme';
import { PlanCard } from './PlanCard';

// The height of two plan cards, so that nothing moves when the prices arrive.
const LOADING_HEIGHT = 162;

/** Shows a spinner while `products` is empty. */
export function PlanPicker({ products, selectedProduct, disabled, onSelect }) {
  if (products.length === 0) {
    return (
      <View style={[styles.plans, styles.loading]}>
        <ActivityIndicator size="large" color={colors.textOnDark} />
        <AppText color={colors.textOnDark}>Getting prices…</AppText>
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
          disabled={disabled}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { marginTop: spacing.sm, gap: spacing.ms },
  loading: {
    minHeight: LOADING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.parentCard,
    backgroundColor: colors.glass,
  },
});
