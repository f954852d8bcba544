import type { NotificationKind } from '@homebaker/domain/contract';
import { sql } from 'kysely';
import type { Db } from '../platform/database';

export async function mutedKindsOf(db: Db, userId: string): Promise<NotificationKind[]> {
  const settings = await db
    .selectFrom('notificationSettings')
    .select('muted')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settings?.muted ?? [];
}

/** One statement, so that two switches pressed together both hold. */
export async function setAlerts(
  db: Db,
  userId: string,
  kind: NotificationKind,
  isOn: boolean,
): Promise<void> {
  const muted = isOn ? [] : [kind];
  await db
    .insertInto('notificationSettings')
    .values({ userId, muted })
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({ muted: sql`array_remove(notification_settings.muted, ${kind}) || excluded.muted` }),
    )
    .execute();
}
