import { DAY_MS, type Currency } from '@homebaker/domain';
import { z } from 'zod';
import { perServer, type Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import { listPaystack } from './client';

const bank = z.object({
  id: z.coerce.string(),
  code: z.string(),
  name: z.string(),
  type: z.string(),
  active: z.boolean(),
});
export type Bank = z.output<typeof bank>;

const COUNTRY_NAMES: Record<Currency, string> = {
  NGN: 'nigeria',
  GHS: 'ghana',
  KES: 'kenya',
  ZAR: 'south africa',
};

const cacheOf = perServer(() => ({ banks: [] as Bank[], untilMs: 0 }));

/** By name. Kept for a day. */
export async function listBanks(ctx: Context): Promise<Bank[]> {
  const cache = cacheOf(ctx);
  const nowMs = ctx.clock.now().getTime();
  if (nowMs >= cache.untilMs) {
    const currency = ctx.config.CURRENCY;
    const banks: Bank[] = [];
    for await (const each of listPaystack(ctx, '/bank', bank, {
      country: COUNTRY_NAMES[currency],
      currency,
    })) {
      banks.push(each);
    }
    cache.banks = banks.filter(each => each.active).sort((a, b) => a.name.localeCompare(b.name));
    cache.untilMs = nowMs + DAY_MS;
  }
  return cache.banks;
}

export async function findBank(ctx: Context, bankCode: string): Promise<Bank> {
  const found = (await listBanks(ctx)).find(({ code }) => code === bankCode);
  if (!found) {
    throw invalid('bankCode', 'Choose your bank from the list.');
  }
  return found;
}
