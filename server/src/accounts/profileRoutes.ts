import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { storedPhone } from '../platform/phones';
import { accountOf } from './users';

export function profileRoutes(api: Api, ctx: Context): void {
  api.route('GET /me', ({ viewer }) => accountOf(ctx.db, viewer.id));

  api.route('PATCH /me', async ({ viewer, body: { name = viewer.name, phone } }) => {
    await ctx.db
      .updateTable('users')
      .set({ name, phone: phone === '' ? null : phone && storedPhone(ctx, 'phone', phone) })
      .where('id', '=', viewer.id)
      .where('deletedAt', 'is', null)
      .execute();
    return accountOf(ctx.db, viewer.id);
  });
}
