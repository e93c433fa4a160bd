import { Transform } from '../../shared/Transform.jsx';
import { getEntry } from '../getEntry.js';
import { COSMETICS } from './index.js';

/** Draws `cosmetic`, an id or an element in slot coordinates, at the species' anchor for `slot`. */
export function WornCosmetic({ species, slot, cosmetic }) {
  return (
    <Transform {...species.anchors[slot]}>
      {typeof cosmetic === 'string' ? getEntry(COSMETICS[slot], cosmetic, slot) : cosmetic}
    </Transform>
  );
}
