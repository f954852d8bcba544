import { MARKETS } from '@homebaker/domain';
import { readPhone } from '@homebaker/domain/phone';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { invalid } from '../platform/errors';
import { accountOf } from './users';

function phoneFrom(ctx: Context, typed: string | null): string | null {
  if (!typed) {
    return null;
  }
  const phone = readPhone(typed, MARKETS[ctx.config.CURRENCY].country);
  if (!phone.ok) {
    throw invalid('phone', phone.message);
  }
  return phone.value;
}

export function profileRoutes(api: Api, ctx: Context): void {
  api.route('GET /me', ({ viewer }) => accountOf(ctx.db, viewer.id));

  api.route('PATCH /me', async ({ viewer, body: { name = viewer.name, phone } }) => {
    await ctx.db
      .updateTable('users')
      .set({ name, phone: phone === undefined ? undefined : phoneFrom(ctx, phone) })
      .where('id', '=', viewer.id)
      .where('deletedAt', 'is', null)
      .execute();
    return accountOf(ctx.db, viewer.id);
  });
}
