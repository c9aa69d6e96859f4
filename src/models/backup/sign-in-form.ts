import { z } from 'zod';

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE)),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Enter the 8 digits from the email.'),
});
