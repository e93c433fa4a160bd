import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { clearSlot, equipItem } from '../domain/outfit';
import { useServices } from '../services/ServicesContext';
import { updateChildRecord } from '../store/thunks/childRecords';
import { useSave } from './useSave';

/** Returns the actions that change a child's outfit. A saved change plays a sound and a haptic. */
export function useOutfit(childId) {
  const { audio } = useServices();
  const save = useSave();

  async function saveOutfit(getNextRecord) {
    const { isSaved, result } = await save(updateChildRecord(childId, getNextRecord));
    if (isSaved && result.nextRecord !== result.previousRecord) {
      audio.playEffect('equip');
      impactAsync(ImpactFeedbackStyle.Light);
    }
  }

  return {
    wearItem: (item) => saveOutfit((record) => equipItem(record, item)),
    removeCosmetic: (slot) => saveOutfit((record) => clearSlot(record, slot)),
  };
}
