import type { ScreenRoute } from '../screens';
import { buyerRoutes } from './buyer';
import { checkoutRoutes } from './checkout';
import { discoveryRoutes } from './discovery';
import { kitchenRoutes } from './kitchen';
import { orderRoutes } from './order';

export const ROUTES: ScreenRoute[] = [
  ...buyerRoutes,
  ...discoveryRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...kitchenRoutes,
];
