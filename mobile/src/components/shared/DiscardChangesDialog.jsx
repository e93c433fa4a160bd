import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

/**
 * Asks before a form with `hasChanges` is left by any route. `isSavedRef.current` is set by the form
 * when it navigates away after saving, which happens before the next render.
 */
export function DiscardChangesDialog({ hasChanges, isSavedRef }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef?.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      onDismiss={() => setBlockedAction(null)}
      title="Leave without saving?"
      message="Your changes on this screen will be lost."
    >
      <Button label="Keep editing" onPress={() => setBlockedAction(null)} />
      <Button label="Discard changes" variant="text" onPress={discardChanges} />
    </Dialog>
  );
}
