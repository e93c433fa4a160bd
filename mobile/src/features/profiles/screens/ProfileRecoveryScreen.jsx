import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { selectChildRecord } from '../../../store/slices/familySlice';
import { loadFamily } from '../../../store/thunks/launch';
import { DeleteChildButton } from '../components/DeleteChildButton';

export function ProfileRecoveryScreen({ navigation, route }) {
  const { childId } = route.params;
  const dispatch = useDispatch();
  const record = useSelector((state) => selectChildRecord(state, childId));
  const [hasRetried, setHasRetried] = useState(false);

  async function retryLoad() {
    await Promise.allSettled([dispatch(loadFamily())]);
    setHasRetried(true);
  }

  return (
    <Screen header={<GradientHeader title="Profile recovery" onBack={navigation.goBack} />}>
      {record ? (
        <StateView
          imageKey="spots/unlocked"
          title={`${record.child.name} is back`}
          message="Every star and sticker is here."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </StateView>
      ) : (
        <StateView
          imageKey="spots/recovery"
          title={hasRetried ? 'It still didn’t open' : 'This profile didn’t open'}
          message="It’s damaged or needs a newer Brushwood. Nothing was erased. Update the app, then try again."
        >
          <Button label="Try again" icon="refresh" onPress={retryLoad} />
          <DeleteChildButton childId={childId} name="this profile" onDeleted={navigation.goBack} />
        </StateView>
      )}
    </Screen>
  );
}
