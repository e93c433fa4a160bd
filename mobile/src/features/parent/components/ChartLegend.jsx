import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Row } from '../../../components/shared/Row';
import { colors, spacing } from '../../../theme';
import { SERIES } from '../sessionDisplay';

export function ChartLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.values(SERIES).map(({ label, markStyle }) => (
        <Row key={label} gap={spacing.xs}>
          <View style={[styles.mark, markStyle]} />
          <AppText variant="small" color={colors.textSecondary}>
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.ms },
  mark: { width: spacing.ms, height: spacing.ms, borderRadius: spacing.xs },
});
