import type { ReminderOccasion } from '@homebaker/domain/contract';
import type { Selectable } from 'kysely';

interface ReminderTable {
  id: string;
  userId: string;
  name: string;
  occasion: ReminderOccasion;
  month: number;
  day: number;
  timeZone: string;
  nudgeAt: Date;
}
export type ReminderRow = Selectable<ReminderTable>;

declare module '../platform/database' {
  interface Tables {
    reminders: ReminderTable;
  }
}
