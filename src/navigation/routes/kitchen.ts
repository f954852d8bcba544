import { lazyScreen, type ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    Kitchen: undefined;
    KitchenOrder: { id: string };
    KitchenApplication: undefined;
  }
}

export const kitchenRoutes: ScreenRoute[] = [
  {
    name: 'Kitchen',
    path: 'kitchen',
    title: 'Today',
    component: lazyScreen(() => import('../../components/kitchen/TodayScreen'), 'baker'),
  },
];
