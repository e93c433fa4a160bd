import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { ProgressBar } from '../../../components/shared/ProgressBar';
import { Row } from '../../../components/shared/Row';
import { METER_MAX } from '../../../domain/companion';
import { spacing } from '../../../theme';

export function Meter({ label, imageKey, value, gradient }) {
  return (
    <Row style={styles.meter}>
      <InlineIllustration imageKey={imageKey} size={36} />
      <View style={styles.bar}>
        <AppText variant="labelSmall">{label}</AppText>
        <ProgressBar label={label} fraction={value / METER_MAX} gradient={gradient} height={16} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, paddingHorizontal: spacing.xs },
  bar: { flex: 1, gap: 2 },
});
