import { z } from 'zod';

// Excludes white space, control and format characters, and combining marks without a base.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}]/u;

/** Returns a schema for one typed line. `maxLength` counts code points after NFC normalization. */
export function createTextLineSchema({ maxLength, blankMessage }) {
  return z
    .string()
    .transform((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine((text) => VISIBLE_CHARACTER.test(text), blankMessage)
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Returns "1 star" or "3 stars". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
