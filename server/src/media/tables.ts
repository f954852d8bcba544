import type { Generated } from 'kysely';

interface PhotoTable {
  id: Generated<string>;
  /** Null for a catalogue photo whose uploader has left. */
  ownerId: string | null;
  isPublic: Generated<boolean>;
  /** Null once something uses it. */
  discardAt: Date | null;
  createdAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    photos: PhotoTable;
  }
}
