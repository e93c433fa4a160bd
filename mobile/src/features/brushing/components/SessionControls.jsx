import { useState } from 'react';

import { Button } from '../../../components/shared/Button';
import { Dialog } from '../../../components/shared/Dialog';
import { IconButton } from '../../../components/shared/IconButton';
import { NightHeader } from '../../../components/shared/NightScreen';
import { StepDots } from '../../../components/shared/StepDots';
import { getQuadrantIndex, QUADRANT_IDS } from '../../../domain/quadrants';
import { useBackButton } from '../../../hooks/useBackButton';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { useSessionSaving } from '../hooks/useSessionSaving';

/** The session's header, and its pause and quit dialogs. */
export function SessionControls({ timerStore, session, plan }) {
  const isPaused = useTimerValue((timer) => timer.status === 'paused');
  const quadrantIndex = useTimerValue(getQuadrantIndex);
  const [isQuitRequested, setIsQuitRequested] = useState(false);

  function requestQuit() {
    timerStore.sendEvent('pause');
    setIsQuitRequested(true);
  }

  function resumeSession() {
    setIsQuitRequested(false);
    timerStore.sendEvent('play');
  }

  useSessionSaving(timerStore, session, plan.playlistIds);
  useBackButton(requestQuit);
  useSpokenPrompt(isPaused && isQuitRequested ? 'quit-question' : null);

  const resumeButton = (
    <Button label="Keep going" icon="play" size="large" onPress={resumeSession} />
  );
  return (
    <>
      <NightHeader
        title={plan.title}
        closeLabel="Quit"
        onClose={requestQuit}
        trailing={
          <IconButton icon="pause" label="Pause" onPress={() => timerStore.sendEvent('pause')} />
        }
      >
        <StepDots stepName="Part" stepCount={QUADRANT_IDS.length} stepIndex={quadrantIndex} />
      </NightHeader>
      <Dialog
        isVisible={isPaused && !isQuitRequested}
        onDismiss={requestQuit}
        imageKey="spots/paused"
        title="Paused"
        message="We’ll keep your place for 5 minutes."
      >
        {resumeButton}
        <Button label="Quit" icon="close" variant="text" onPress={requestQuit} />
      </Dialog>
      <Dialog
        isVisible={isPaused && isQuitRequested}
        onDismiss={() => setIsQuitRequested(false)}
        imageKey="spots/quit"
        title="Stop brushing?"
        message="Brush to the end for 3 stars and a sticker."
      >
        {resumeButton}
        <Button
          label="Stop for now"
          icon="stop"
          variant="text"
          onPress={() => timerStore.sendEvent('quit')}
        />
      </Dialog>
    </>
  );
}
