import { View } from 'react-native';

import {
  BUGS_PER_QUADRANT,
  countClearedBugs,
  getQuadrantIndex,
  getTargetBugIndex,
} from '../../../../domain/quadrants';
import { formatCount } from '../../../../domain/text';
import { useTimerValue } from '../../../../hooks/useTimerValue';
import { DemoBrush } from './DemoBrush';
import { BUG_POINTS } from './mouthGeometry';
import { MouthShape } from './MouthShape';
import { PlaqueBug } from './PlaqueBug';

/** `scale` converts diagram units to dp. */
export function MouthDiagram({ scale }) {
  const quadrantIndex = useTimerValue(getQuadrantIndex);
  const clearedBugCount = useTimerValue(countClearedBugs);
  const targetBugIndex = useTimerValue(getTargetBugIndex);
  const isRunning = useTimerValue((timer) => timer.status === 'running');

  return (
    <View
      accessible
      role="img"
      aria-label={`Mouth with ${formatCount(BUG_POINTS.length - clearedBugCount, 'plaque bug')} left`}
    >
      <MouthShape scale={scale} quadrantIndex={quadrantIndex} clearedBugCount={clearedBugCount} />
      {BUG_POINTS.map((point, bugIndex) => (
        <PlaqueBug
          key={bugIndex}
          bugIndex={bugIndex}
          point={point}
          scale={scale}
          isActive={Math.floor(bugIndex / BUGS_PER_QUADRANT) === quadrantIndex}
          isCleared={bugIndex < clearedBugCount}
        />
      ))}
      <DemoBrush key={quadrantIndex} bugIndex={targetBugIndex} scale={scale} isMoving={isRunning} />
    </View>
  );
}
