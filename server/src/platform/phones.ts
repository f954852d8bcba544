import { MARKETS } from '@homebaker/domain';
import { readPhone } from '@homebaker/domain/phone';
import type { Context } from './context';
import { invalid } from './errors';

/** The number as it is stored. The contract cannot read it, since that takes the deployment's country. */
export function storedPhone(ctx: Context, field: string, typed: string): string {
  const phone = readPhone(typed, MARKETS[ctx.config.CURRENCY].country);
  if (!phone.ok) {
    throw invalid(field, phone.message);
  }
  return phone.value;
}
