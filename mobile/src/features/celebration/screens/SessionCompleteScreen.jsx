import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ScreenSurface } from '../../../components/shared/Screen';
import { listCelebrationSteps } from '../../../domain/celebrationSteps';
import { useBackButton } from '../../../hooks/useBackButton';
import { selectChildRecord } from '../../../store/slices/familySlice';
import { StepSequence } from '../components/StepSequence';
import { Summary } from '../components/summary/Summary';

/** Presents `route.params.outcome`. Its rewards are saved before this screen opens. */
export function SessionCompleteScreen({ navigation, route }) {
  const { outcome } = route.params;
  const record = useSelector((state) => selectChildRecord(state, outcome.session.childId));
  const [steps] = useState(() => listCelebrationSteps(outcome, record));
  const [playingSteps, setPlayingSteps] = useState(steps);

  function returnHome() {
    // A second tap can arrive during the closing transition.
    if (navigation.isFocused()) {
      navigation.popTo('ChildTabs');
    }
  }

  useBackButton(returnHome);

  return (
    <ScreenSurface>
      {playingSteps ? (
        <StepSequence
          steps={playingSteps}
          outcome={outcome}
          record={record}
          onFinish={() => setPlayingSteps(null)}
        />
      ) : (
        <Summary
          steps={steps}
          outcome={outcome}
          record={record}
          onReplay={(step) => setPlayingSteps([step])}
          onDone={returnHome}
        />
      )}
    </ScreenSurface>
  );
}
