import type { NotificationKind } from '@homebaker/domain/contract';
import type { Generated } from 'kysely';

interface NotificationTable {
  id: Generated<string>;
  position: Generated<number>;
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  link: string;
  createdAt: Date;
  readAt: Date | null;
}

interface DeviceTokenTable {
  token: string;
  userId: string;
  sessionId: string;
  platform: 'ios' | 'android';
  registeredAt: Date;
}

interface NotificationSettingsTable {
  userId: string;
  /** Kinds that reach the inbox without a push or a banner. */
  muted: NotificationKind[];
}

/** Waits here rather than in its job, so that deleting the account deletes it too. */
interface OutgoingMailTable {
  id: Generated<string>;
  userId: string;
  subject: string;
  text: string;
}

declare module '../platform/database' {
  interface Tables {
    notifications: NotificationTable;
    deviceTokens: DeviceTokenTable;
    notificationSettings: NotificationSettingsTable;
    outgoingMail: OutgoingMailTable;
  }
}
