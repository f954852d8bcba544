import { randomInt } from 'node:crypto';
import { after, DAY_MS, HOUR_MS, MINUTE_MS } from '@homebaker/domain';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { invalid, tooMany } from '../platform/errors';
import { keyedHash } from '../platform/secrets';
import { sendMail } from '../providers/mail';
import type { CodePurpose } from './tables';

const VALID_FOR_MS = 10 * MINUTE_MS;
const TRIES = 5;
const CODES_AN_HOUR = 5;
const CODES_A_DAY = 20;

const PURPOSE_WORDS: Record<CodePurpose, string> = {
  sign_in: 'sign in to Homebaker',
  bank_change: 'change the bank account that Homebaker pays you into',
};

const hashOf = (ctx: Context, email: string, code: string): string =>
  keyedHash(ctx, `code:${email}:${code}`).toString('hex');

async function refuseTooMany(trx: Db, email: string, now: Date): Promise<void> {
  const sent = await trx
    .selectFrom('emailCodes')
    .select('createdAt')
    .where('email', '=', email)
    .where('createdAt', '>', after(now, -DAY_MS))
    .execute();
  if (sent.length >= CODES_A_DAY) {
    throw tooMany(`We send at most ${CODES_A_DAY} codes a day. Use the latest one, or try again tomorrow.`);
  }
  if (sent.filter(({ createdAt }) => createdAt > after(now, -HOUR_MS)).length >= CODES_AN_HOUR) {
    throw tooMany(`We send at most ${CODES_AN_HOUR} codes an hour. Use the latest one, or try again later.`);
  }
}

/** Replaces any earlier code for the same purpose. */
export async function sendCode(ctx: Context, email: string, purpose: CodePurpose): Promise<void> {
  const now = ctx.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { id } = await ctx.db.transaction().execute(async trx => {
    await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(trx);
    await refuseTooMany(trx, email, now);
    await trx
      .updateTable('emailCodes')
      .set({ triesLeft: 0 })
      .where(eb => eb.and({ email, purpose }))
      .execute();
    return trx
      .insertInto('emailCodes')
      .values({
        email,
        purpose,
        codeHash: hashOf(ctx, email, code),
        triesLeft: TRIES,
        createdAt: now,
        expiresAt: after(now, VALID_FOR_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  try {
    // Sent at once rather than by a job, which would store the code.
    await sendMail(ctx, {
      to: email,
      subject: `${code} is your Homebaker code`,
      text: `Enter ${code} to ${PURPOSE_WORDS[purpose]}. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this message.`,
    });
  } catch (error) {
    // Our outage must not use up her codes. One that was guessed at still counts.
    await ctx.db
      .deleteFrom('emailCodes')
      .where(eb => eb.and({ id, triesLeft: TRIES }))
      .execute();
    throw error;
  }
}

/** Call it outside a transaction, so that a wrong guess still counts. */
export async function spendCode(
  ctx: Context,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const guess = hashOf(ctx, email, code);
  const tried = await ctx.db
    .updateTable('emailCodes')
    .set({ triesLeft: sql`case when code_hash = ${guess} then 0 else tries_left - 1 end` })
    .where(eb => eb.and({ email, purpose }))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', ctx.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (tried?.codeHash !== guess) {
    throw invalid(
      'code',
      tried
        ? 'That code is not right. Check the e-mail and try again.'
        : 'That code no longer works. Ask for a new one.',
    );
  }
}
