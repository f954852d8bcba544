import { lazyScreen, type ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    Product: { id: string };
    Baker: { id: string };
    Cart: undefined;
    Favourites: undefined;
  }
}

export const discoveryRoutes: ScreenRoute[] = [
  {
    name: 'Product',
    path: 'products/:id',
    title: 'Product',
    component: lazyScreen(() => import('../../components/product/ProductScreen')),
  },
];
