import type { Generated } from 'kysely';

/** Always one row. An empty text has not been set. */
interface SiteSettingsTable {
  id: Generated<boolean>;
  helpEmail: string;
  helpPhone: string;
  terms: string;
  privacy: string;
}

interface RateLimitTable {
  key: string;
  count: number;
  resetsAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    siteSettings: SiteSettingsTable;
    rateLimits: RateLimitTable;
  }
}
