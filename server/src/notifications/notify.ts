import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announce } from '../platform/live';
import type { NotificationKind } from './tables';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The app path that it opens, such as `/orders/ID`. */
  link: string;
}

export async function notify(ctx: Context, trx: Db, notice: Notice): Promise<void> {
  await trx
    .insertInto('notifications')
    .values({ ...notice, createdAt: ctx.clock.now() })
    .execute();
  await announce(trx, [notice.userId], ['Notification']);
}
