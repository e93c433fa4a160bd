import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/shared/Button';
import { IllustratedText } from '../../../components/shared/IllustratedText';
import { spacing } from '../../../theme';

export function ReminderPairOffer({ childName, times, onAccept }) {
  return (
    <View style={styles.offer}>
      <IllustratedText
        imageKey="spots/reminders"
        title="No reminders yet"
        text={`Start with ${times}. You can change both later.`}
      />
      <Button
        label="Add morning and evening"
        aria-label={`Add morning and evening for ${childName}`}
        onPress={onAccept}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingBottom: spacing.md },
});
