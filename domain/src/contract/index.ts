import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { checkoutRoutes } from './checkout';
import { discoveryRoutes } from './discovery';
import { kitchenOrderRoutes } from './kitchenOrders';
import { orderRoutes } from './orders';
import { placeRoutes } from './places';
import { systemRoutes } from './system';

export * from './accounts';
export * from './checkout';
export * from './discovery';
export * from './fields';
export * from './kitchenOrders';
export * from './orders';
export * from './places';
export * from './route';

export const contract = {
  ...systemRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...discoveryRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...kitchenOrderRoutes,
};

export type Contract = typeof contract;
export type RouteName = keyof Contract;

type RequestPart<Name extends RouteName> = keyof Contract[Name] & ('params' | 'query' | 'body');

/** What the app sends. */
export type RequestOf<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<Contract[Name][Part]>;
};
/** What the handler receives. */
export type ParsedRequestOf<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<Contract[Name][Part]>;
};
/** What the app receives. */
export type ResponseOf<Name extends RouteName> = Contract[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
/** What the handler returns. */
export type ResultOf<Name extends RouteName> = Contract[Name] extends { response: infer Schema }
  ? z.input<Schema>
  : void;
