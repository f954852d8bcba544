import { lazyScreen, type ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    SignIn: undefined;
    Location: undefined;
    Addresses: undefined;
    Help: undefined;
  }
}

export const accountRoutes: ScreenRoute[] = [
  {
    name: 'Location',
    path: 'location',
    title: 'Location',
    component: lazyScreen(() => import('../../components/places/LocationScreen')),
  },
  {
    name: 'Addresses',
    path: 'addresses',
    title: 'Addresses',
    component: lazyScreen(() => import('../../components/places/AddressesScreen'), 'user'),
  },
];
