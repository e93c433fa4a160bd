import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../images', import.meta.url));
const INDEX_FILE_NAME = 'index.jsx';

function listGroups() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => path.basename(filePath) === INDEX_FILE_NAME)
    .map((filePath) => path.dirname(filePath).replaceAll(path.sep, '/'))
    .sort();
}

async function loadGroup(group) {
  const { images } = await import(
    pathToFileURL(path.join(SOURCE_DIRECTORY, group, INDEX_FILE_NAME))
  );
  return Object.entries(images).map(([name, element]) => ({ key: `${group}/${name}`, element }));
}

/**
 * Returns `{ key, element }` for each image whose key starts with `keyPrefix`. A key is the
 * directory of an index.jsx under images/, followed by a name from its `images` export.
 */
export async function findImages(keyPrefix) {
  const groups = listGroups().filter(
    (group) => group.startsWith(keyPrefix) || keyPrefix.startsWith(`${group}/`),
  );
  const groupImages = await Promise.all(groups.map(loadGroup));
  const images = groupImages.flat().filter(({ key }) => key.startsWith(keyPrefix));
  if (images.length === 0) {
    throw new Error(`No image key starts with keyPrefix "${keyPrefix}"`);
  }
  return images;
}
