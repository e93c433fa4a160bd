import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { rasterizeElement } from './rasterize.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../../mobile/assets', import.meta.url));
const WEBP_OPTIONS = { quality: 77, alphaQuality: 90, smartSubsample: true };

/** Writes WebP, except for the `app/` group: native icons and the splash screen must be PNG. */
export async function writeAsset({ key, element }) {
  const isNativeAsset = key.startsWith('app/');
  const outputPath = path.join(
    ASSET_DIRECTORY,
    isNativeAsset ? `${key}.png` : `images/${key}.webp`,
  );
  const image = rasterizeElement(element);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await (isNativeAsset ? image.png() : image.webp(WEBP_OPTIONS)).toFile(outputPath);
}
