import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { sendCode, spendCode } from './emailCodes';
import { startSession } from './sessions';
import { accountOf, userIdFor } from './users';

export function routes(api: Api, ctx: Context): void {
  api.route('POST /auth/email', async ({ body: { email, code } }) => {
    if (code === undefined) {
      await sendCode(ctx, email, 'sign_in');
      return { session: null };
    }
    await spendCode(ctx, email, 'sign_in', code);
    return { session: await startSession(ctx, await userIdFor(ctx.db, email, ctx.clock.now())) };
  });

  api.route('POST /auth/sign-out', async ({ viewer }) => {
    await ctx.db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
  });

  api.route('GET /me', ({ viewer }) => accountOf(ctx.db, viewer.id));

  api.route('PATCH /me', async ({ viewer, body }) => {
    await ctx.db.updateTable('users').set(body).where('id', '=', viewer.id).execute();
    return accountOf(ctx.db, viewer.id);
  });
}
