import type { NotificationKind } from '@homebaker/domain/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announce } from '../platform/live';
import { mailUser } from './mail';
import { queuePushes } from './push';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The app path that it opens, such as `/orders/ID`. */
  link: string;
  /** For what must not be missed. The mail goes whatever the person's settings. */
  byEmail?: boolean;
}

/** Puts it in the inbox, and pushes it to the person's phones once the transaction commits. */
export async function notify(ctx: Context, trx: Db, { byEmail, ...notice }: Notice): Promise<void> {
  const { userId, title, body, link } = notice;
  const recipient = await trx
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (recipient?.deletedAt) {
    return;
  }
  const { id } = await trx
    .insertInto('notifications')
    .values({ ...notice, createdAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await announce(trx, [userId], ['Notification']);
  await queuePushes(ctx, trx, userId, id);
  if (byEmail) {
    await mailUser(ctx, trx, userId, title, `${body}\n\n${ctx.config.PUBLIC_URL}${link}`);
  }
}

/** Takes back what a person was told about a screen, pushes still waiting included. */
export async function withdrawNotices(trx: Db, userId: string, link: string): Promise<void> {
  await trx.deleteFrom('notifications').where('userId', '=', userId).where('link', '=', link).execute();
  await announce(trx, [userId], ['Notification']);
}
