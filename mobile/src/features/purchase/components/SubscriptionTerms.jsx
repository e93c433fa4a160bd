import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { YEARLY_PRODUCT_ID } from '../../../domain/products';
import { colors } from '../../../theme';
import { STORE_DETAILS } from '../storeDetails';

const LABELS_BY_ROUTE = { PrivacyPolicy: 'Privacy policy', Terms: 'Terms of use' };

export function SubscriptionTerms({ products }) {
  const navigation = useNavigation();
  const yearlyProduct = products.find(({ productId }) => productId === YEARLY_PRODUCT_ID);
  return (
    <View>
      {yearlyProduct && (
        <AppText variant="small" color={colors.primaryTint} align="center">
          Brushwood Yearly is a one-year subscription. {yearlyProduct.displayPrice} is charged to
          your {STORE_DETAILS.accountName} when you confirm, and again each year unless you cancel
          at least 24 hours before it renews. Cancel anytime in that account’s subscription
          settings.
        </AppText>
      )}
      <View style={styles.links}>
        {Object.entries(LABELS_BY_ROUTE).map(([route, label]) => (
          <Button
            key={route}
            label={label}
            variant="textOnDark"
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
