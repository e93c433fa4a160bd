import { colors } from '../../theme';
import { Illustration } from './Illustration';

/** A sticker's picture, or its silhouette when `count` is 0. */
export function StickerArt({ sticker, count, size, silhouetteColor = colors.silhouette }) {
  return (
    <Illustration
      imageKey={`stickers/${sticker.id}`}
      size={size}
      tintColor={count > 0 ? undefined : silhouetteColor}
    />
  );
}
