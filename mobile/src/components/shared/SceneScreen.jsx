import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme';
import { BottomPanel } from './BottomPanel';
import { ContentColumn } from './ContentColumn';
import { CoverIllustration } from './Illustration';
import { ScreenSurface } from './Screen';

/**
 * `header` on the full-bleed picture `imageKey`, which fills the height that the panel leaves.
 * The panel scrolls `children` above a fixed `footer`.
 */
export function SceneScreen({ imageKey, statusBarStyle, header, footer, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <ScreenSurface statusBarStyle={statusBarStyle}>
      <View style={styles.scene}>
        <CoverIllustration imageKey={imageKey} />
        <ContentColumn style={[styles.header, { paddingTop: top + spacing.sm }]}>
          {header}
        </ContentColumn>
      </View>
      <BottomPanel>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </BottomPanel>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  header: { flexGrow: 1, paddingBottom: radii.sheet },
  // The margin and padding cancel out. They keep card shadows inside the clipped area.
  scrollView: { flexGrow: 0, margin: -spacing.sm },
  content: { gap: spacing.ms, padding: spacing.sm },
});
