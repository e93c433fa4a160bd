import { AVATARS } from '../../../catalog/unlockables';
import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { FormField } from '../../../components/shared/FormField';
import { isUnlocked } from '../../../domain/unlocks';
import { useServices } from '../../../services/ServicesContext';

export function AvatarField({ level, value, onChange, ...fieldProps }) {
  const { audio } = useServices();
  const unlockedAvatars = AVATARS.filter((avatar) => isUnlocked(avatar, level));
  const lockedCount = AVATARS.length - unlockedAvatars.length;

  function selectAvatar(avatarId) {
    audio.speakPrompt(`avatar-${avatarId}`);
    onChange(avatarId);
  }

  return (
    <FormField
      label="Buddy"
      hint={lockedCount > 0 && `${lockedCount} more unlock with new levels.`}
      {...fieldProps}
    >
      <ChoiceGrid minTileWidth={76} role="radiogroup" aria-label="Buddy">
        {unlockedAvatars.map(({ id, name }) => (
          <ChoiceTile
            key={id}
            label={name}
            aria-label={`${name} the ${id}`}
            imageKey={`avatars/${id}/portrait`}
            imageSize={68}
            isSelected={id === value}
            onPress={() => selectAvatar(id)}
          />
        ))}
      </ChoiceGrid>
    </FormField>
  );
}
