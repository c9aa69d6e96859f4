import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { and, eq, lt } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/connection';
import { computeExpiry, isUnexpired } from '../database/expiry';
import { signInCodes } from '../database/schema';
import { ApiError } from '../errors';
import type { Mail, Mailer } from '../mailer';
import { getClientNetwork } from './client-network';
import { acquireQuota, consumeQuota, recordQuotaUsage, type Quota } from './rate-limits';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Ebbline code',
    text: [
      `Your Ebbline code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Issues and verifies the one-time codes that prove ownership of an email address. */
export class SignInCodeService {
  constructor(
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly authSecret: string,
  ) {}

  /** Replaces the previous code of `email`. It does not depend on whether an account exists. */
  async sendCode(email: string, clientAddress: string): Promise<void> {
    await this.consumeClientQuota(clientAddress);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const emailHmac = this.computeHmac(email);
    const values = {
      codeHmac: this.computeHmac(email, code),
      failureCount: 0,
      expiresAt: computeExpiry(CODE_LIFETIME_MINUTES),
    };
    await runTransaction(this.database, async (transaction) => {
      await consumeQuota(transaction, { limitName: 'mailsPerEmail', subject: emailHmac });
      await transaction
        .insert(signInCodes)
        .values({ emailHmac, ...values })
        .onConflictDoUpdate({ target: signInCodes.emailHmac, set: values });
    });
    await this.mailer.sendMail(createCodeMail(email, code)).catch((cause) => {
      throw new ApiError('mail_unavailable', { cause });
    });
  }

  /** Returns whether `code` is valid for `email`. A valid code is deleted. */
  async redeemCode(email: string, code: string, clientAddress: string): Promise<boolean> {
    await this.consumeClientQuota(clientAddress);
    const emailHmac = this.computeHmac(email);
    const submittedHmac = this.computeHmac(email, code);
    const matchesEmail = eq(signInCodes.emailHmac, emailHmac);
    const hasAttemptsLeft = lt(signInCodes.failureCount, MAX_FAILURES_PER_CODE);
    const failureQuota: Quota = { limitName: 'failuresPerEmail', subject: emailHmac };

    return runTransaction(this.database, async (transaction) => {
      await acquireQuota(transaction, failureQuota);
      const [storedCode] = await transaction
        .select()
        .from(signInCodes)
        .where(and(matchesEmail, hasAttemptsLeft, isUnexpired(signInCodes)))
        .for('update');
      if (!storedCode) return false;

      if (timingSafeEqual(Buffer.from(storedCode.codeHmac), Buffer.from(submittedHmac))) {
        await transaction.delete(signInCodes).where(matchesEmail);
        return true;
      }
      const failureCount = storedCode.failureCount + 1;
      await transaction.update(signInCodes).set({ failureCount }).where(matchesEmail);
      await recordQuotaUsage(transaction, failureQuota);
      return false;
    });
  }

  private consumeClientQuota(clientAddress: string): Promise<void> {
    const subject = this.computeHmac(getClientNetwork(clientAddress));
    return runTransaction(this.database, (transaction) =>
      consumeQuota(transaction, { limitName: 'requestsPerClient', subject }),
    );
  }

  private computeHmac(...values: string[]): string {
    return createHmac('sha256', this.authSecret).update(JSON.stringify(values)).digest('hex');
  }
}
