import type { ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    Operator: undefined;
  }
}

export const operatorRoutes: ScreenRoute[] = [];
