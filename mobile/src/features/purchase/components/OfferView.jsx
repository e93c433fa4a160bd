import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/shared/Button';
import { Screen } from '../../../components/shared/Screen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { gradients } from '../../../theme';
import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';
import { NOTICES_BY_OUTCOME } from '../notices';
import { BenefitList } from './BenefitList';
import { CheckoutButton } from './CheckoutButton';
import { CheckoutDialog } from './CheckoutDialog';
import { IncludedContent } from './IncludedContent';
import { OfferHeader } from './OfferHeader';
import { OfferHero } from './OfferHero';
import { OfferLinks } from './OfferLinks';
import { PlanPicker } from './PlanPicker';
import { StatusScreen } from './StatusScreen';
import { SubscriptionTerms } from './SubscriptionTerms';
import { TrialMeter } from './TrialMeter';

export function OfferView() {
  const navigation = useNavigation();
  const { isCompact } = useLayoutSize();
  const { outcome, products, loadProducts } = useProducts();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState(null);
  const selectedProduct = products.find(({ productId }) => productId === selectedId) ?? products[0];
  const isBusy = checkout.outcome === 'waiting';
  const loadNotice = NOTICES_BY_OUTCOME[outcome];

  function selectProduct(productId) {
    if (productId !== selectedProduct.productId) {
      setSelectedId(productId);
      checkout.dismissOutcome();
    }
  }

  if (loadNotice) {
    return (
      <StatusScreen
        {...loadNotice}
        footer={
          <>
            <Button label="Try again" icon="refresh" onPress={loadProducts} />
            <Button
              label="Restore purchases"
              variant="text"
              isLoading={isBusy}
              onPress={checkout.restorePurchases}
            />
          </>
        }
      >
        <TrialMeter />
        <CheckoutDialog checkout={checkout} />
      </StatusScreen>
    );
  }
  return (
    <Screen
      background={<LinearGradient colors={gradients.night} style={StyleSheet.absoluteFill} />}
      header={<OfferHeader onBack={navigation.goBack} />}
      footer={<CheckoutButton product={selectedProduct} checkout={checkout} />}
    >
      <OfferHero />
      {/* A small phone shows the prices first, so that they need no scrolling. */}
      {!isCompact && <IncludedContent />}

      <PlanPicker
        products={products}
        selectedProduct={selectedProduct}
        disabled={isBusy}
        onSelect={selectProduct}
      />
      <OfferLinks checkout={checkout} />
      {isCompact && <IncludedContent />}
      <BenefitList />
      <SubscriptionTerms products={products} />
      <CheckoutDialog checkout={checkout} />
    </Screen>
  );
}
