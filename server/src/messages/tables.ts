import type { Generated, Selectable } from 'kysely';

interface MessageTable {
  id: Generated<string>;
  position: Generated<number>;
  orderId: string;
  senderId: string;
  recipientId: string;
  idempotencyKey: string | null;
  text: string;
  photoIds: Generated<string[]>;
  createdAt: Date;
  readAt: Date | null;
  hiddenAt: Date | null;
}
export type MessageRow = Selectable<MessageTable>;

declare module '../platform/database' {
  interface Tables {
    messages: MessageTable;
  }
}
