import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Row } from '../../../components/shared/Row';
import { createRange } from '../../../domain/numbers';
import { FREE_SESSION_COUNT } from '../../../domain/trial';
import { selectFreeSessionsLeft } from '../../../store/slices/entitlementSlice';
import { colors, maxFontScales, radii, spacing } from '../../../theme';

export function TrialMeter({ textColor, trackColor = colors.border }) {
  const freeSessionsLeft = useSelector(selectFreeSessionsLeft);
  return (
    <View style={styles.meter}>
      <AppText variant="smallBold" color={textColor} maxFontSizeMultiplier={maxFontScales.child}>
        {freeSessionsLeft} of {FREE_SESSION_COUNT} free brushes left
      </AppText>
      <Row gap={spacing.xs}>
        {createRange(1, FREE_SESSION_COUNT).map((sessionNumber) => (
          <View
            key={sessionNumber}
            style={[
              styles.segment,
              { backgroundColor: sessionNumber <= freeSessionsLeft ? colors.gold : trackColor },
            ]}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'center', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
