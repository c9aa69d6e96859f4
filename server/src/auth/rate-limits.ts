import { and, eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { computeExpiry, isUnexpired } from '../database/expiry';
import { rateLimitEvents } from '../database/schema';
import { ApiError } from '../errors';

/** Each limit applies to a sliding window. */
const RATE_LIMITS = {
  mailsPerEmail: { maxCount: 5, windowMinutes: 60 },
  failuresPerEmail: { maxCount: 20, windowMinutes: 24 * 60 },
  requestsPerClient: { maxCount: 300, windowMinutes: 60 },
};

export type Quota = { limitName: keyof typeof RATE_LIMITS; subject: string };

function getQuotaKey({ limitName, subject }: Quota): string {
  return `${limitName}:${subject}`;
}

/**
 * Locks `quota` across all instances until `transaction` ends.
 *
 * @throws ApiError `rate_limited` if the quota is exhausted.
 */
export async function acquireQuota(transaction: Transaction, quota: Quota): Promise<void> {
  const key = getQuotaKey(quota);
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const eventCount = await transaction.$count(
    rateLimitEvents,
    and(eq(rateLimitEvents.key, key), isUnexpired(rateLimitEvents)),
  );
  if (eventCount >= RATE_LIMITS[quota.limitName].maxCount) throw new ApiError('rate_limited');
}

/** Counts one event against a quota that `transaction` has acquired. */
export async function recordQuotaUsage(transaction: Transaction, quota: Quota): Promise<void> {
  const expiresAt = computeExpiry(RATE_LIMITS[quota.limitName].windowMinutes);
  await transaction.insert(rateLimitEvents).values({ key: getQuotaKey(quota), expiresAt });
}

export async function consumeQuota(transaction: Transaction, quota: Quota): Promise<void> {
  await acquireQuota(transaction, quota);
  await recordQuotaUsage(transaction, quota);
}
