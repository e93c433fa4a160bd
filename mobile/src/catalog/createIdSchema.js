import { z } from 'zod';

export function createIdSchema(catalogItems) {
  return z.enum(catalogItems.map(({ id }) => id));
}
