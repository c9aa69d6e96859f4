import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const backups = pgTable('backups', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  revision: bigint('revision', { mode: 'number' }).notNull(),
  /** The response body of `GET /backup`, compressed. */
  gzipBody: bytea('gzip_body').notNull(),
  /** The SHA-256 hash of the uncompressed request body, which identifies a repeated upload. */
  bodyHash: text('body_hash').notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text('email_hmac').primaryKey(),
  codeHmac: text('code_hmac').notNull(),
  failureCount: integer('failure_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const rateLimitEvents = pgTable(
  'rate_limit_events',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    key: text('key').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.key, table.expiresAt)],
);
