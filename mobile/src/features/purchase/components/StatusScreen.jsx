import { useNavigation } from '@react-navigation/native';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';

/** The Purchase route when it offers no plans: a StateView under the parent area's header. */
export function StatusScreen({ footer, ...stateViewProps }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<GradientHeader title="Family unlock" onBack={navigation.goBack} />}
      footer={footer}
    >
      <StateView {...stateViewProps} />
    </Screen>
  );
}
