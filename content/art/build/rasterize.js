import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';

/** Returns a sharp pipeline whose input is the SVG that `element` renders. */
export function rasterizeElement(element) {
  return sharp(Buffer.from(renderToStaticMarkup(element)));
}
