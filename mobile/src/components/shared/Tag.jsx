import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function Tag({ label, icon, color = colors.text, backgroundColor = colors.gold, style }) {
  return (
    <Row gap={spacing.xs} style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="labelSmall" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.parentCard,
  },
  label: { flexShrink: 1 },
});
