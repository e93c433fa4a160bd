import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { CheckMark } from '../../../components/shared/CheckMark';
import { isExpiryProvisional } from '../../../domain/entitlement';
import { selectEntitlement } from '../../../store/slices/entitlementSlice';
import { colors, spacing } from '../../../theme';
import { formatPlanDate } from '../planText';
import { STORE_DETAILS } from '../storeDetails';
import { StatusScreen } from './StatusScreen';

function describeAccess(entitlement) {
  if (entitlement.kind === 'lifetime') {
    return { name: 'Lifetime', detail: 'Yours for good. Nothing renews.' };
  }
  const detail = isExpiryProvisional(entitlement)
    ? `Active. Your ${STORE_DETAILS.accountName} shows the renewal date.`
    : `Active through ${formatPlanDate(entitlement.expiresAt)}`;
  return { name: 'Yearly', detail };
}

export function OwnedView({ isNewlyUnlocked }) {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const { name, detail } = describeAccess(entitlement);
  return (
    <StatusScreen
      imageKey="spots/unlocked"
      title={isNewlyUnlocked ? 'You’re all set!' : 'Brushwood is unlocked'}
      message="Thank you! Every child on this device can brush with every story, song, fact and joke."
      footer={<Button label="Done" icon="check-bold" onPress={navigation.goBack} />}
    >
      <Card variant="parent" accessible style={styles.card}>
        <CheckMark size={36} />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
      </Card>
      {entitlement.kind === 'yearly' && (
        <Button
          label="Manage subscription"
          icon="open-in-new"
          variant="text"
          onPress={() => Linking.openURL(STORE_DETAILS.subscriptionsUrl)}
        />
      )}
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
