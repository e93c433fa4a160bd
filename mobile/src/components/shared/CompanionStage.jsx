import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { radii, spacing } from '../../theme';
import { ContentColumn } from './ContentColumn';
import { CoverIllustration } from './Illustration';
import { SpeechBubble } from './SpeechBubble';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const BUBBLE_HEIGHT = 52;
const MAX_AVATAR_SIZE = 560;

/**
 * The child's background above a BottomPanel. `renderAvatar(size)` stands on its ground under
 * `message`. `header` is at the top, and `children` may position themselves in the area below it.
 */
export function CompanionStage({ backgroundId, header, message, renderAvatar, children }) {
  const { top } = useSafeAreaInsets();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const bubbleHeight = BUBBLE_HEIGHT * useLayoutSize().scale;
  const avatarSize = Math.max(Math.min(width, height - bubbleHeight, MAX_AVATAR_SIZE), 0);
  return (
    <View style={styles.fill}>
      <CoverIllustration imageKey={`backgrounds/${backgroundId}`} />
      <ContentColumn style={[styles.column, { paddingTop: top + spacing.sm }]}>
        {header}
        <View onLayout={handleLayout} style={styles.ground}>
          {renderAvatar(avatarSize)}
          <View style={[styles.bubble, { minHeight: height - avatarSize }]}>
            {message && <SpeechBubble text={message} />}
          </View>
          {children}
        </View>
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.sm, paddingBottom: radii.sheet + spacing.md },
  ground: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bubble: {
    position: 'absolute',
    width: '100%',
    top: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
