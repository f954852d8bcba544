import { lazyScreen, type ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    Order: { id: string };
    Receipt: { id: string };
  }
}

export const orderRoutes: ScreenRoute[] = [
  {
    name: 'Order',
    path: 'orders/:id',
    title: 'Order',
    component: lazyScreen(() => import('../../components/orders/OrderScreen'), 'user'),
  },
  {
    name: 'Receipt',
    path: 'orders/:id/receipt',
    title: 'Receipt',
    component: lazyScreen(() => import('../../components/orders/ReceiptScreen'), 'user'),
  },
];
