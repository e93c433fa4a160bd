import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

/**
 * A row of a MenuGroup. It starts with `icon` and `tone`, or with a `leading` element. `trailing`
 * replaces the chevron, and stays outside the button so that screen readers reach it.
 */
export function MenuRow({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'bodyBold',
  detail,
  label = detail ? `${title}, ${detail}` : title,
  trailing,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container accessible aria-label={label} onPress={onPress} style={styles.content}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.text}>
          <AppText variant={titleVariant}>{title}</AppText>
          {detail && (
            <AppText variant="small" color={colors.textSecondary}>
              {detail}
            </AppText>
          )}
        </View>
        {onPress && !trailing && <Icon name="chevron-right" color={colors.textSecondary} />}
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
