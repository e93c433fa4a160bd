import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { Tag } from '../../../components/shared/Tag';
import { getQuadrantIndex } from '../../../domain/quadrants';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { colors, spacing } from '../../../theme';

// The horizontal center of the face, as a fraction of the panel. The mouth diagram is on the right.
const FACE_CENTER_FRACTION = 0.23;

function MirrorHint() {
  const isFirstQuadrant = useTimerValue((timer) => getQuadrantIndex(timer) === 0);
  return (
    isFirstQuadrant && (
      <Tag
        icon="cog"
        label="Parents: allow mirror"
        color={colors.textSecondary}
        backgroundColor={colors.card}
        style={styles.hint}
      />
    )
  );
}

export function AvatarMirror({ child, isHintShown }) {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const isRunning = useTimerValue((timer) => timer.status === 'running');
  const size = Math.min(height * 0.98, width * 0.8);
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <CoverIllustration imageKey="scenes/bathroom" description="Your buddy brushes along" />
      <View style={[styles.avatar, { left: width * FACE_CENTER_FRACTION - size / 2 }]}>
        <ChildAvatar child={child} pose="brush" face="grin" size={size} isAnimated={isRunning} />
      </View>
      {isHintShown && <MirrorHint />}
    </View>
  );
}

export function CameraMirror({ child }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <AvatarMirror child={child} isHintShown={false} />;
  }
  return (
    <View accessible role="img" aria-label="Live mirror" style={styles.cameraFrame}>
      <CameraView facing="front" onMountError={() => setHasFailed(true)} style={styles.camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { position: 'absolute', bottom: spacing.xs },
  hint: { position: 'absolute', top: 0, left: 0, maxWidth: '54%', paddingHorizontal: spacing.sm },
  // Extends past the left edge, which moves a centered face clear of the mouth diagram.
  cameraFrame: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '146%' },
  camera: { flex: 1 },
});
