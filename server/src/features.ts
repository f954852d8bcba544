import { accounts } from './accounts';
import { catalogue } from './catalogue';
import { checkout } from './checkout';
import { discovery } from './discovery';
import { kitchenOrders } from './kitchenOrders';
import { kitchens } from './kitchens';
import { notifications } from './notifications';
import { orders } from './orders';
import { payments } from './payments';
import { places } from './places';
import type { Feature } from './platform/feature';
import { system } from './system';

/** From the bottom up. A feature imports only those before it. */
export const FEATURES: readonly Feature[] = [
  system,
  notifications,
  accounts,
  places,
  catalogue,
  kitchens,
  payments,
  orders,
  checkout,
  kitchenOrders,
  discovery,
];
