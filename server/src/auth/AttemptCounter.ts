import {LIMITS} from '@frondlet/core/limits';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {addToCurrentTime, CURRENT_TIME} from '../database/sqlExpressions';
import {ApiError} from '../http/ApiError';
import type {ServerContext} from '../http/http.types';
import {deriveKey} from './tokens';

const WINDOW_MS = LIMITS.failedSignInWindowMs;

const MAX_ATTEMPT_COUNTS = {
  wrongPassword: LIMITS.failedSignInCount,
  resetRequest: 10,
  wrongCode: 50,
};

const COUNTER_COLUMNS = [
  'attemptCount',
  sql<number>`ceil(extract(epoch FROM expires_at - now()))::integer`.as(
    'retryAfterSeconds',
  ),
] as const;

/** A fixed-window counter in the database, shared by all server processes. */
export class AttemptCounter {
  private readonly database: Database;
  private readonly keyHash: Buffer;
  private readonly limit: number;

  /** `keyParts` hold e-mail and IP addresses, so only a keyed hash of them is stored. */
  constructor(
    {database, settings}: ServerContext,
    attemptType: keyof typeof MAX_ATTEMPT_COUNTS,
    keyParts: string[],
  ) {
    this.database = database;
    this.limit = MAX_ATTEMPT_COUNTS[attemptType];
    this.keyHash = deriveKey(
      settings.tokenSecret,
      JSON.stringify([attemptType, ...keyParts]),
    );
  }

  /** Throws rate_limited if the window has no attempt left. */
  async assertBelowLimit(): Promise<void> {
    const counter = await this.database
      .selectFrom('rateLimits')
      .select(COUNTER_COLUMNS)
      .where('keyHash', '=', this.keyHash)
      .where('expiresAt', '>', CURRENT_TIME)
      .executeTakeFirst();
    if (counter && counter.attemptCount >= this.limit) {
      throw this.createError(counter.retryAfterSeconds);
    }
  }

  /** Throws rate_limited if this attempt exceeds the limit. */
  async recordAttempt(): Promise<void> {
    const isOpen = sql`rate_limits.expires_at > now()`;
    const counter = await this.database
      .insertInto('rateLimits')
      .values({
        keyHash: this.keyHash,
        attemptCount: 1,
        expiresAt: addToCurrentTime(WINDOW_MS),
      })
      .onConflict(conflict =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`CASE WHEN ${isOpen} THEN rate_limits.attempt_count + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN ${isOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
        }),
      )
      .returning(COUNTER_COLUMNS)
      .executeTakeFirstOrThrow();
    if (counter.attemptCount > this.limit) {
      throw this.createError(counter.retryAfterSeconds);
    }
  }

  /** Runs `verifySecret` under the limit and records a falsy result as a failed attempt. */
  async limitFailures<Result>(
    verifySecret: () => Promise<Result>,
  ): Promise<Result> {
    await this.assertBelowLimit();
    const result = await verifySecret();
    // Concurrent guesses all pass the first check; those that finish past the limit learn nothing.
    await (result ? this.assertBelowLimit() : this.recordAttempt());
    return result;
  }

  async clearAttempts(): Promise<void> {
    await this.database
      .deleteFrom('rateLimits')
      .where('keyHash', '=', this.keyHash)
      .execute();
  }

  private createError(retryAfterSeconds: number): ApiError {
    return new ApiError(
      'rate_limited',
      `the limit of ${this.limit} attempts in ${WINDOW_MS / 60_000} minutes is reached`,
      {limit: this.limit, retryAfterSeconds},
    );
  }
}
