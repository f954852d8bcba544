import type { Generated } from 'kysely';

export type NotificationKind = 'orders' | 'refunds' | 'messages' | 'quotes' | 'reminders' | 'kitchen';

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
}

declare module '../platform/database' {
  interface Tables {
    notifications: NotificationTable;
    deviceTokens: DeviceTokenTable;
  }
}
