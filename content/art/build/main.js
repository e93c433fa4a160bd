// Usage: npm run build:art -- [KEY_PREFIX ...] [--sheet OUTPUT_PNG]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findImages } from './findImages.js';
import { writeAsset } from './writeAsset.js';
import { writeAvatarAnchors } from './writeAvatarAnchors.js';
import { writeContactSheet } from './writeContactSheet.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { sheet: { type: 'string' } },
});
const keyPrefixes = positionals.length > 0 ? positionals : [''];
const images = (await Promise.all(keyPrefixes.map(findImages))).flat();

if (values.sheet) {
  // npm sets INIT_CWD to the directory in which the command was typed.
  const outputPath = path.resolve(process.env.INIT_CWD, values.sheet);
  await writeContactSheet(images, outputPath);
  console.log(`${outputPath}: ${images.map(({ key }) => key).join(', ')}`);
} else {
  for (const [index, image] of images.entries()) {
    await writeAsset(image);
    console.log(`[${index + 1}/${images.length}] ${image.key}`);
  }
  if (images.some(({ key }) => key.startsWith('avatars/'))) {
    await writeAvatarAnchors();
  }
}
