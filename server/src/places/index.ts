import type { Feature } from '../platform/feature';
import { liveCities } from './cities';

export { liveCities };
export type { CityRow } from './tables';

export const places: Feature = {
  routes(api, ctx) {
    api.route('GET /cities', async () => ({ items: await liveCities(ctx.db) }));
  },
};
