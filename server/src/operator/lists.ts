import { MARKETS } from '@homebaker/domain';
import { readPhone } from '@homebaker/domain/phone';
import type { Context } from '../platform/context';

/** A pattern for `ilike` in which typed `%` and `_` stay text, and either kind of apostrophe matches both. */
export const containing = (typed: string): string =>
  `%${typed.replace(/[\\%_]/g, '\\$&').replace(/['’]/g, '_')}%`;

/** The number that a search holds, in the form in which numbers are stored. */
export function phoneIn(ctx: Context, typed: string): string | undefined {
  const phone = readPhone(typed, MARKETS[ctx.config.CURRENCY].country);
  return phone.ok ? phone.value : undefined;
}
