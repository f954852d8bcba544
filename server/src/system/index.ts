import { sql } from 'kysely';
import type { Feature } from '../platform/feature';
import { serveLiveUpdates } from '../platform/live';

export const system: Feature = {
  async routes(api, ctx) {
    api.route('GET /health', async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' as const };
    });
    api.route('GET /settings', () => ({ currency: ctx.config.CURRENCY, isDemo: ctx.config.isDemo }));
    await serveLiveUpdates(api, ctx);
  },
};
