import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { DialogFrame } from '../../../components/shared/Dialog';
import { PopIn } from '../../../components/shared/PopIn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { colors, spacing } from '../../../theme';

/** The detail view of a sticker or badge. It speaks `promptId` when it opens. */
export function RewardDialog({ title, message, promptId, renderPicture, onClose, children }) {
  const { isCompact, scale } = useLayoutSize();
  useSpokenPrompt(promptId);
  return (
    <DialogFrame onDismiss={onClose}>
      <View style={styles.content}>
        <PopIn delayMs={80}>{renderPicture(isCompact ? 184 : 240 * scale)}</PopIn>
        <View>
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        </View>
        {children}
        <Button label="Close" icon="close" onPress={onClose} style={styles.button} />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.ms },
  button: { alignSelf: 'stretch', marginTop: spacing.xs },
});
