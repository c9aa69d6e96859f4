import fc from 'fast-check';

import { codeFormSchema, emailFormSchema } from '@/models/backup/sign-in-form';

import { signInBodySchema } from '../../../server/src/auth/sign-in-body';

test('spaces and hyphens in a pasted code are ignored', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '\u00a0', '\n');
  fc.assert(
    fc.property(fc.stringMatching(/^\d{8}$/), separatorArbitrary, (code, separator) => {
      const pastedText = ['', ...code, ''].join(separator);
      expect(codeFormSchema.parse({ code: pastedText })).toEqual({ code });
    }),
  );
});

test.each(['', '1234567', '123456789', '1234567a'])('the code %j is invalid', (code) => {
  expect(codeFormSchema.safeParse({ code }).success).toBe(false);
});

test('the form and the server accept and normalize the same addresses', () => {
  const paddedEmailArbitrary = fc.emailAddress().map((email) => ` ${email.toUpperCase()} `);
  fc.assert(
    fc.property(fc.oneof(paddedEmailArbitrary, fc.string()), (email) => {
      expect(emailFormSchema.safeParse({ email }).data).toEqual(
        signInBodySchema.safeParse({ email }).data,
      );
    }),
  );
});
