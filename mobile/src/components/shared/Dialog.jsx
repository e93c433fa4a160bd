import { useContext, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { colors, radii, sizes, spacing } from '../../theme';
import { MaxFontScaleContext } from './AppText';
import { DialogHostContext } from './DialogHost';
import { PopIn } from './PopIn';
import { StateView } from './StateView';

/**
 * A centered card over a scrim, shown while mounted. Android's back button and a tap on the scrim
 * call `onDismiss`; without it, only the dialog's own buttons close it. `children` render in a
 * portal, outside the navigation context.
 */
export function DialogFrame({ onDismiss, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const maxFontScale = useContext(MaxFontScaleContext);
  const registerDialog = useContext(DialogHostContext);
  useEffect(() => {
    Keyboard.dismiss();
    return registerDialog();
  }, [registerDialog]);
  useBackButton(() => onDismiss?.());

  return (
    <Portal>
      <MaxFontScaleContext value={maxFontScale}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <PopIn
            role="dialog"
            aria-modal
            onAccessibilityEscape={onDismiss}
            initialScale={0.9}
            style={[
              styles.card,
              { marginTop: top + spacing.sm, marginBottom: bottom + spacing.sm },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </PopIn>
        </KeyboardAvoidingView>
      </MaxFontScaleContext>
    </Portal>
  );
}

/** A DialogFrame with StateView's props: `imageKey`, `title`, `message` and buttons as `children`. */
export function Dialog({ isVisible, onDismiss, ...stateViewProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <DialogFrame onDismiss={onDismiss}>
      <StateView {...stateViewProps} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg },
});
