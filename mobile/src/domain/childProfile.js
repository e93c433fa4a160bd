import { z } from 'zod';

import { CATEGORIES } from '../catalog/categories';
import { AVATARS } from '../catalog/unlockables';
import { DURATIONS_SEC } from './duration';
import { createTextLineSchema } from './text';

/** The fields that a parent edits. The child editor and stored records share these rules. */
export const childProfileSchema = z.strictObject({
  name: createTextLineSchema({ maxLength: 20, blankMessage: 'Enter a name or nickname.' }),
  birthYear: z.number({ message: 'Choose a birth year.' }).int(),
  avatarId: z.enum(AVATARS.map(({ id }) => id)),
  topicIds: z.array(z.enum(CATEGORIES.map(({ id }) => id))).min(1, 'Choose at least one topic.'),
  durationOverrideSec: z
    .union(DURATIONS_SEC.map((durationSec) => z.literal(durationSec)))
    .nullable(),
});

export function getChildProfile({ name, birthYear, avatarId, topicIds, durationOverrideSec }) {
  return { name, birthYear, avatarId, topicIds, durationOverrideSec };
}
