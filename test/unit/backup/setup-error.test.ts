import { createSetupError } from '../../../dev/server/setup-error';

test.each([
  ['ECONNREFUSED', 'start PostgreSQL, or set DATABASE_URL='],
  ['28000', 'createuser --createdb developer'],
  ['42501', 'alter role "developer" createdb'],
  ['28P01', 'To fix this, set DATABASE_URL='],
])('the message for the error code %s contains "%s"', (code, expectedAdvice) => {
  const cause = Object.assign(new Error('Cause'), { code });
  expect(createSetupError('Summary', cause, 'developer').message).toContain(expectedAdvice);
});
