import { useState } from 'react';

import { Button } from '../../../components/shared/Button';
import { Dialog } from '../../../components/shared/Dialog';
import { useSave } from '../../../hooks/useSave';
import { deleteChild } from '../../../store/thunks/deletion';

export function DeleteChildButton({ childId, name, onDeleted }) {
  const save = useSave();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    const { isSaved } = await save(deleteChild(childId));
    if (isSaved) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label="Delete profile"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        onDismiss={() => setIsConfirming(false)}
        imageKey="spots/erase"
        title={`Delete ${name}?`}
        message="This removes the profile with its history, stars, stickers and reminders. It can’t be undone."
      >
        <Button label="Delete for good" variant="danger" onPress={confirmDeletion} />
        <Button label="Keep profile" variant="text" onPress={() => setIsConfirming(false)} />
      </Dialog>
    </>
  );
}
