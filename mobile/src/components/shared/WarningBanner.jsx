import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

/** States what is not working, with the one action that repairs it. */
export function WarningBanner({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.banner}>
      <Row accessible role="alert" gap={spacing.ms}>
        <Icon name={icon} size={32} color={colors.goldDark} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="small">{message}</AppText>
        </View>
      </Row>
      <Button label={actionLabel} variant="gold" onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.ms,
    padding: spacing.md,
    borderRadius: radii.parentCard,
    backgroundColor: colors.goldTint,
  },
  text: { flex: 1 },
});
