import { z } from 'zod';

import { idSchema, nameSchema } from '../field-schemas';

export const stackFormSchema = z.object({
  name: nameSchema,
  compoundIds: z.array(idSchema).min(1, 'Choose at least one compound.'),
});
export type StackFormValues = z.infer<typeof stackFormSchema>;
