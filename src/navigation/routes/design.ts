import type { ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    /** Starts from a catalogue cake when `productId` is given. */
    Studio:
      | {
          productId?: string;
          weightGrams?: number;
          flavour?: string;
          shape?: string;
          tiers?: number;
          message?: string;
          eggless?: boolean;
        }
      | undefined;
    DesignRequests: undefined;
    DesignRequest: { id: string };
    KitchenRequest: { id: string };
  }
}

export const designRoutes: ScreenRoute[] = [];
