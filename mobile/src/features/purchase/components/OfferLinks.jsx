import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, sizes, spacing } from '../../../theme';

function OfferLink({ label, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.link} {...touchableProps}>
      <AppText variant="smallBold" color={colors.textOnDark} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function OfferLinks({ checkout }) {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <OfferLink
        label="Restore purchases"
        disabled={checkout.outcome === 'waiting'}
        onPress={checkout.restorePurchases}
      />
      <OfferLink label="Privacy" onPress={() => navigation.navigate('PrivacyPolicy')} />
      <OfferLink label="Terms" onPress={() => navigation.navigate('Terms')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.ms,
  },
  link: { minHeight: sizes.parentTarget, justifyContent: 'center', paddingHorizontal: spacing.ms },
  label: { textDecorationLine: 'underline' },
});
