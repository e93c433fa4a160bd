import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectSettings } from '../../../store/slices/settingsSlice';

export function useVolumeSetting() {
  const { audio } = useServices();
  const { volume } = useSelector(selectSettings);
  // A layout effect runs before the effects in which screens start their prompts.
  useLayoutEffect(() => {
    audio.setVolume(volume);
  }, [audio, volume]);
}
