import { useEffect } from 'react';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useSystemPrompt } from '../../../hooks/useSystemPrompt';

/** Shows the system's camera prompt behind the gate, then returns to the session. */
export function MirrorPermissionScreen({ navigation }) {
  const [, requestPermission] = useCameraPermission();
  const runSystemPrompt = useSystemPrompt();

  useEffect(() => {
    runSystemPrompt(requestPermission).finally(() => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }, [navigation, requestPermission, runSystemPrompt]);

  return (
    <Screen header={<GradientHeader title="Mirror" onBack={navigation.goBack} />}>
      <StateView
        imageKey="spots/mirror"
        title="Allow the camera?"
        message="You can change this later in the parent area, under Settings."
      />
    </Screen>
  );
}
