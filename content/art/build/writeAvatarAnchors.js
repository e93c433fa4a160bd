import { writeFile } from 'node:fs/promises';

import { getAvatarAnchors } from '../images/avatars/getAvatarAnchors.js';

const OUTPUT_URL = new URL(
  '../../../mobile/src/catalog/generated/avatarAnchors.json',
  import.meta.url,
);

export async function writeAvatarAnchors() {
  await writeFile(OUTPUT_URL, `${JSON.stringify(getAvatarAnchors(), null, 2)}\n`);
}
