import type { ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    SignIn: undefined;
    Location: undefined;
    Addresses: undefined;
    Help: undefined;
  }
}

export const accountRoutes: ScreenRoute[] = [];
