import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { ChildAvatar } from './Avatar';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { PopIn } from './PopIn';

// The part of the avatar's height that stays above the panel.
const VISIBLE_FRACTION = 0.8;
const MAX_WIDTH_FRACTION = 0.62;

/** A SceneScreen header: a back button, and the companion, who says `message` from behind the panel. */
export function CompanionHeader({ child, message, pose }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const size = Math.min(height / VISIBLE_FRACTION, width * MAX_WIDTH_FRACTION);
  return (
    <View onLayout={handleLayout} style={styles.header}>
      <View style={[styles.avatar, { bottom: size * (VISIBLE_FRACTION - 1) }]}>
        <ChildAvatar child={child} pose={pose} size={size} isAnimated={isFocused} />
      </View>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="solid"
        onPress={() => navigation.goBack()}
      />
      <PopIn key={message} initialScale={0.85} style={styles.message}>
        <Card style={styles.bubble}>
          <AppText variant="heading" role="heading" align="center">
            {message}
          </AppText>
        </Card>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.ms },
  avatar: { position: 'absolute', right: -spacing.ms },
  message: { alignSelf: 'flex-end', marginRight: '49%', marginVertical: 'auto' },
  bubble: { paddingVertical: spacing.ms, borderBottomRightRadius: spacing.xs },
});
