import { z } from 'zod';

import { CATEGORIES } from '../catalog/categories';
import { createIdSchema } from '../catalog/createIdSchema';
import { AVATARS } from '../catalog/unlockables';
import { DURATIONS_SEC } from './duration';
import { createTextLineSchema } from './text';

/** The fields that a parent edits. The child editor and stored records share these rules. */
export const childProfileSchema = z.strictObject({
  name: createTextLineSchema({ maxLength: 20, blankMessage: 'Enter a name or nickname.' }),
  birthYear: z.number({ message: 'Choose a birth year.' }).int(),
  avatarId: createIdSchema(AVATARS),
  topicIds: z.array(createIdSchema(CATEGORIES)).min(1, 'Choose at least one topic.'),
  durationOverrideSec: z
    .union(DURATIONS_SEC.map((durationSec) => z.literal(durationSec)))
    .nullable(),
});

export function getChildProfile({ name, birthYear, avatarId, topicIds, durationOverrideSec }) {
  return { name, birthYear, avatarId, topicIds, durationOverrideSec };
}
