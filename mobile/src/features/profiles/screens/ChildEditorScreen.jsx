import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { CATEGORIES } from '../../../catalog/categories';
import { AVATARS } from '../../../catalog/unlockables';
import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { Button } from '../../../components/shared/Button';
import { DiscardChangesDialog } from '../../../components/shared/DiscardChangesDialog';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { TextField } from '../../../components/shared/TextField';
import { childProfileSchema, getChildProfile } from '../../../domain/childProfile';
import { useForm } from '../../../hooks/useForm';
import { useSave } from '../../../hooks/useSave';
import { useServices } from '../../../services/ServicesContext';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectChildRecord, selectChildRecords } from '../../../store/slices/familySlice';
import { addChild, editChild } from '../../../store/thunks/childRecords';
import { sizes } from '../../../theme';
import { AvatarField } from '../components/AvatarField';
import { BirthYearField } from '../components/BirthYearField';
import { DeleteChildButton } from '../components/DeleteChildButton';
import { DurationField } from '../components/DurationField';
import { TopicsField } from '../components/TopicsField';
import { isUnlocked } from '../../../domain/unlocks';

const DEFAULT_TOPIC_COUNT = 4;

/** The avatar differs from those of `siblingRecords`, so that a child who cannot read finds their card. */
function createDefaultProfile(siblingRecords) {
  const usedAvatarIds = siblingRecords.map(({ child }) => child.avatarId);
  const unusedAvatar = AVATARS.find(
    (avatar) => isUnlocked(avatar, 1) && !usedAvatarIds.includes(avatar.id),
  );
  return {
    name: '',
    birthYear: null,
    avatarId: (unusedAvatar ?? AVATARS[0]).id,
    topicIds: CATEGORIES.slice(0, DEFAULT_TOPIC_COUNT).map(({ id }) => id),
    durationOverrideSec: null,
  };
}

/** Edits the child `route.params.childId`, or adds a child when there is no such param. */
export function ChildEditorScreen({ navigation, route }) {
  const { random } = useServices();
  const store = useStore();
  const save = useSave();
  const nowMs = useSelector(selectNowMs);
  // Read once, so that the form does not change while it slides away after a save or deletion.
  const [savedChild] = useState(
    () => selectChildRecord(store.getState(), route.params?.childId)?.child,
  );
  const [childId] = useState(() => savedChild?.id ?? random.createId());
  const [initialProfile] = useState(() =>
    savedChild
      ? getChildProfile(savedChild)
      : createDefaultProfile(selectChildRecords(store.getState())),
  );
  const isSavedRef = useRef(false);
  const { values, hasChanges, scrollRef, getFieldProps, validateValues } = useForm(
    childProfileSchema,
    initialProfile,
  );
  const level = savedChild?.level ?? 1;

  function returnToPicker() {
    isSavedRef.current = true;
    navigation.popTo('ProfilePicker');
  }

  async function saveProfile() {
    const profile = validateValues();
    if (!profile) {
      return;
    }
    const { isSaved } = await save(
      savedChild ? editChild(childId, profile) : addChild(childId, profile),
    );
    if (isSaved) {
      returnToPicker();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <GradientHeader
          title={savedChild ? 'Edit profile' : 'Add a child'}
          onBack={navigation.goBack}
          trailing={<AvatarPortrait avatarId={values.avatarId} size={sizes.childTarget} />}
        />
      }
      footer={<Button label="Save" icon="check-bold" onPress={saveProfile} />}
    >
      <TextField
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        {...getFieldProps('name')}
      />
      <BirthYearField
        nowMs={nowMs}
        savedBirthYear={savedChild?.birthYear}
        {...getFieldProps('birthYear')}
      />
      <AvatarField level={level} {...getFieldProps('avatarId')} />
      <TopicsField {...getFieldProps('topicIds')} />
      <DurationField
        level={level}
        birthYear={values.birthYear}
        nowMs={nowMs}
        {...getFieldProps('durationOverrideSec')}
      />
      {savedChild && (
        <DeleteChildButton childId={childId} name={savedChild.name} onDeleted={returnToPicker} />
      )}
      <DiscardChangesDialog hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
