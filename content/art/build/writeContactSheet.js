import sharp from 'sharp';

import { rasterizeElement } from './rasterize.js';

const SHEET_WIDTH = 1600;
const GAP = 8;
const BACKGROUND_COLOR = '#DDD5EE';

/** Writes one PNG with `images` in rows, in order. Cells take the first image's aspect ratio. */
export async function writeContactSheet(images, outputPath) {
  const { width, height } = await rasterizeElement(images[0].element).metadata();
  const columnCount = Math.min(
    images.length,
    Math.ceil(Math.sqrt((images.length * height) / width)),
  );
  const rowCount = Math.ceil(images.length / columnCount);
  const cellWidth = Math.floor((SHEET_WIDTH - GAP) / columnCount) - GAP;
  const cellHeight = Math.round((cellWidth * height) / width);

  const cells = await Promise.all(
    images.map(async ({ element }, index) => ({
      input: await rasterizeElement(element)
        .resize(cellWidth, cellHeight, { fit: 'contain', background: BACKGROUND_COLOR })
        .png()
        .toBuffer(),
      left: GAP + (index % columnCount) * (cellWidth + GAP),
      top: GAP + Math.floor(index / columnCount) * (cellHeight + GAP),
    })),
  );
  const sheetHeight = GAP + rowCount * (cellHeight + GAP);
  await sharp({
    create: { width: SHEET_WIDTH, height: sheetHeight, channels: 3, background: BACKGROUND_COLOR },
  })
    .composite(cells)
    .toFile(outputPath);
}
