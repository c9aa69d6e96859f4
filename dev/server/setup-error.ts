const URL_HINT = 'set DATABASE_URL=postgres://user:password@host:5432/database in .env';

const SQLSTATE_INVALID_AUTHORIZATION = '28000';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';

function getSetupHint(errorCode: string | undefined, roleName: string | undefined): string | null {
  switch (errorCode) {
    case 'ECONNREFUSED':
      return 'start PostgreSQL';
    // Unlike Homebrew's package, Debian's creates no role for the current user.
    case SQLSTATE_INVALID_AUTHORIZATION:
      return `run \`sudo -u postgres createuser --createdb ${roleName}\``;
    case SQLSTATE_INSUFFICIENT_PRIVILEGE:
      return `run \`sudo -u postgres psql -c 'alter role "${roleName}" createdb'\``;
    default:
      return null;
  }
}

/** Returns an error whose one-line message has `summary`, the cause and the fix. */
export function createSetupError(
  summary: string,
  { message, code }: NodeJS.ErrnoException,
  roleName: string | undefined,
): Error {
  const hint = [getSetupHint(code, roleName), URL_HINT].filter(Boolean).join(', or ');
  return new Error(`${summary} (${message || code}). To fix this, ${hint}.`);
}
