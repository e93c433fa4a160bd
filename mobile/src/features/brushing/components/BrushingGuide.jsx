import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/shared/Row';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { spacing } from '../../../theme';
import { CountdownRing } from './CountdownRing';
import { MouthDiagram } from './mouth/MouthDiagram';
import { MOUTH_HEIGHT, MOUTH_WIDTH } from './mouth/mouthGeometry';
import { QuadrantCue } from './QuadrantCue';

/** What overlays the mirror: the mouth on the right, above the current cue and the countdown. */
export function BrushingGuide() {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const { isTablet } = useLayoutSize();
  return (
    <View style={styles.overlay}>
      <View onLayout={handleLayout} style={styles.mouthArea}>
        <MouthDiagram scale={Math.min(width / MOUTH_WIDTH, height / MOUTH_HEIGHT)} />
      </View>
      <Row style={styles.footer}>
        <QuadrantCue />
        <CountdownRing size={isTablet ? 124 : 80} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.sm },
  // The oval mouth leaves its corners empty, so it may overlap the ring's row.
  mouthArea: {
    flex: 1,
    width: '56%',
    marginBottom: -spacing.ms,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { alignItems: 'flex-end' },
});
