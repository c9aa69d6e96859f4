import { z } from 'zod';

/** Without `code`, the body requests one. */
export const signInBodySchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .optional(),
});
