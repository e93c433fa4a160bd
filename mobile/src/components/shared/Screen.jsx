import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { colors, spacing } from '../../theme';
import { ContentColumn } from './ContentColumn';

/** A full-bleed screen whose children handle the safe area themselves. */
export function ScreenSurface({ statusBarStyle = 'light', style, children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.surface, style]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

/**
 * The standard frame: safe areas, keyboard avoidance and scrolling. `header` and `footer` stay in
 * position, and `header` applies the top inset itself. `background` fills the screen behind them.
 */
export function Screen({
  header,
  footer,
  background,
  statusBarStyle,
  isScrollable = true,
  hasTabBar = false,
  scrollRef,
  contentStyle,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const paddingBottom = hasTabBar ? tabBarInset : bottomInset;
  const insetStyle = {
    paddingTop: header ? spacing.md : top + spacing.sm,
    paddingBottom: footer ? spacing.md : paddingBottom,
  };
  const content = (
    <ContentColumn
      style={[
        isScrollable ? styles.scrollContent : styles.fill,
        styles.content,
        insetStyle,
        contentStyle,
      ]}
    >
      {children}
    </ContentColumn>
  );

  return (
    <ScreenSurface statusBarStyle={statusBarStyle}>
      {background}
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer && (
          <ContentColumn style={[styles.footer, { paddingBottom }]}>{footer}</ContentColumn>
        )}
      </KeyboardAvoidingView>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.md },
  footer: { paddingTop: spacing.sm, gap: spacing.xs },
});
