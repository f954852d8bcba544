import type { PayoutStatus } from '@homebaker/domain';
import type { Generated, Selectable } from 'kysely';

/** Its id is the reference that Paystack knows. */
interface PayoutTable {
  id: Generated<string>;
  position: Generated<number>;
  bakerId: string;
  amountMinor: number;
  status: PayoutStatus;
  /** "Access Bank ••6789" */
  destination: string;
  transferCode: string | null;
  /** Why Paystack refused it. */
  problem: Generated<string>;
  nextCheckAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}
export type PayoutRow = Selectable<PayoutTable>;

declare module '../platform/database' {
  interface Tables {
    payouts: PayoutTable;
    /** One row a day, claimed by whichever process gets there first. */
    payoutRuns: { dueAt: Date };
  }
}
