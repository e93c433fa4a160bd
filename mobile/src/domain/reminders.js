import { z } from 'zod';

/** `weekdays` are ISO numbers: 1 is Monday. */
export const reminderSchema = z.strictObject({
  id: z.string(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.'),
  enabled: z.boolean(),
});
