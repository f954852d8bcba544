import { createSecretKey } from 'node:crypto';
import { after, DAY_MS } from '@homebaker/domain';
import type { Session } from '@homebaker/domain/contract';
import { jwtVerify, SignJWT } from 'jose';
import type { Viewer } from '../platform/api';
import { perServer, type Context } from '../platform/context';
import { accountOf } from './users';

const SESSION_MS = 30 * DAY_MS;

const keyOf = perServer(ctx => createSecretKey(ctx.config.SESSION_SECRET, 'utf8'));

export async function startSession(ctx: Context, userId: string): Promise<Session> {
  const createdAt = ctx.clock.now();
  const expiresAt = after(createdAt, SESSION_MS);
  const { id } = await ctx.db
    .insertInto('sessions')
    .values({ userId, createdAt, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(createdAt)
    .setExpirationTime(expiresAt)
    .sign(keyOf(ctx));
  return { token, account: await accountOf(ctx.db, userId) };
}

export async function authenticate(ctx: Context, token: string): Promise<Viewer | null> {
  const verified = await jwtVerify<{ sid: string }>(token, keyOf(ctx), {
    algorithms: ['HS256'],
    currentDate: ctx.clock.now(),
  }).catch(() => null);
  const viewer =
    verified &&
    (await ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('bakers', 'bakers.userId', 'users.id')
      .select([
        'users.id',
        'sessions.id as sessionId',
        'email',
        'name',
        'isOperator',
        'bakers.id as kitchenId',
        'bakers.status as kitchenStatus',
      ])
      .where('sessions.id', '=', verified.payload.sid)
      .where('deletedAt', 'is', null)
      .where('blockedAt', 'is', null)
      .$narrowType<{ email: string }>()
      .executeTakeFirst());
  return viewer ?? null;
}
