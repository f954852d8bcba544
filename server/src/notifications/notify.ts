import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announce } from '../platform/live';
import { mailUser } from './mail';
import type { NotificationKind } from './tables';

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

export async function notify(ctx: Context, trx: Db, { byEmail, ...notice }: Notice): Promise<void> {
  await trx
    .insertInto('notifications')
    .values({ ...notice, createdAt: ctx.clock.now() })
    .execute();
  await announce(trx, [notice.userId], ['Notification']);
  if (byEmail) {
    await mailUser(
      ctx,
      trx,
      notice.userId,
      notice.title,
      `${notice.body}\n\n${ctx.config.PUBLIC_URL}${notice.link}`,
    );
  }
}
