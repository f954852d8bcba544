import { createHash, randomBytes } from 'node:crypto';
import { after, MINUTE_MS } from '@homebaker/domain';
import type { Context } from '../platform/context';

const VALID_FOR_MS = 30 * MINUTE_MS;

const hashOf = (nonce: string): string => createHash('sha256').update(nonce).digest('hex');

export async function issueNonce(ctx: Context): Promise<{ nonce: string; hash: string }> {
  const nonce = randomBytes(24).toString('hex');
  const hash = hashOf(nonce);
  await ctx.db
    .insertInto('signInNonces')
    .values({ hash, expiresAt: after(ctx.clock.now(), VALID_FOR_MS) })
    .execute();
  return { nonce, hash };
}

/** True once, for a nonce of ours whose hash is the one in the token. */
export async function spendNonce(ctx: Context, nonce: string, claimedHash: string): Promise<boolean> {
  const spent = await ctx.db
    .deleteFrom('signInNonces')
    .where('hash', '=', hashOf(nonce))
    .where('expiresAt', '>', ctx.clock.now())
    .returning('hash')
    .executeTakeFirst();
  return spent?.hash === claimedHash;
}
