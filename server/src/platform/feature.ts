import type { z } from 'zod';
import type { Api } from './api';
import type { Context } from './context';
import type { Db } from './database';
import type { AnyJob } from './jobs';

/** Acts on whatever has fallen due by the clock. Several processes may run it at once. */
export interface Sweep {
  name: string;
  run(ctx: Context): Promise<void>;
}

export interface PersonalData {
  /** Why the account cannot be deleted yet, in words for its owner. */
  blockers?(db: Db, userId: string): Promise<string[]>;
  /** Sections for "Download my data". */
  download?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
  /** Runs inside the deleting transaction, from the top feature down. */
  erase?(ctx: Context, trx: Db, userId: string): Promise<void>;
}

export interface Feature {
  /** Environment variables, checked together at start. */
  settings?: z.ZodType[];
  routes?(api: Api, ctx: Context): void | Promise<void>;
  jobs?: AnyJob[];
  sweeps?: Sweep[];
  /** By event name. The signature has been checked; events come twice, late and out of order. */
  paystackEvents?: Record<string, (ctx: Context, data: unknown) => Promise<void>>;
  personalData?: PersonalData;
}
