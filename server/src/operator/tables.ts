import type { AuditAction } from '@homebaker/domain/contract';
import type { Generated } from 'kysely';
import type { Json } from '../platform/database';

interface AuditEntryTable {
  id: Generated<string>;
  position: Generated<number>;
  /** Null for the command line. */
  operatorId: string | null;
  action: AuditAction;
  subject: string;
  /** Deleting any of these accounts empties the entry's details. */
  aboutUserIds: string[];
  before: Json<Record<string, unknown> | null>;
  after: Json<Record<string, unknown> | null>;
  at: Date;
}

declare module '../platform/database' {
  interface Tables {
    auditEntries: AuditEntryTable;
  }
}
