import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { Dialog } from '../../../components/shared/Dialog';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { ignoreStorageError } from '../../../store/runWrite';
import { updateSettings } from '../../../store/slices/settingsSlice';
import { ScreenSurface } from '../../../components/shared/Screen';
import { CoverIllustration } from '../../../components/shared/Illustration';

export function MirrorOffer({ onAnswer }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useDispatch();
  useSpokenPrompt('mirror-offer');

  function closeOffer() {
    // If this write fails, the only effect is that the offer appears again.
    dispatch(updateSettings({ hasSeenMirrorOffer: true })).catch(ignoreStorageError);
    onAnswer();
  }

  function openGate() {
    navigation.navigate('Parent', { screen: 'MirrorPermission' });
    closeOffer();
  }

  return (
    <ScreenSurface>
      <CoverIllustration imageKey="scenes/bathroom" />
      <Dialog
        isVisible={isFocused}
        onDismiss={() => navigation.goBack()}
        imageKey="spots/mirror"
        title="A magic mirror?"
        message="The front camera can show you while you brush. Nothing is recorded, saved or sent."
      >
        <Button label="Ask a grown-up" icon="human-male-child" onPress={openGate} />
        <Button
          label="Brush without the mirror"
          icon="play"
          variant="secondary"
          onPress={closeOffer}
        />
      </Dialog>
    </ScreenSurface>
  );
}
