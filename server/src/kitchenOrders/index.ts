import type { Feature } from '../platform/feature';
import { diaryRoutes } from './diary';
import { feedRoutes } from './feed';
import { orderRoutes } from './orderRoutes';

export const kitchenOrders: Feature = {
  routes(api, ctx) {
    orderRoutes(api, ctx);
    diaryRoutes(api, ctx);
    feedRoutes(api, ctx);
  },
};
