import { operatorBooksRoutes } from './operatorBooks';
import { operatorMarketRoutes } from './operatorMarket';
import { operatorOrderRoutes } from './operatorOrders';
import { operatorPeopleRoutes } from './operatorPeople';

export * from './operatorBooks';
export * from './operatorMarket';
export * from './operatorOrders';
export * from './operatorPeople';

export const operatorRoutes = {
  ...operatorBooksRoutes,
  ...operatorMarketRoutes,
  ...operatorOrderRoutes,
  ...operatorPeopleRoutes,
};
