import { z } from 'zod';

export const sessionSchema = z.object({ email: z.string(), token: z.string() });
export type Session = z.infer<typeof sessionSchema>;
