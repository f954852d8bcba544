import { api, mutation, pages } from './api';

export const { useKitchenOrdersInfiniteQuery, useTakeStepMutation } = api.injectEndpoints({
  endpoints: build => ({
    kitchenOrders: pages(build, 'GET /kitchen/orders', ['Order']),
    takeStep: mutation(build, 'POST /kitchen/orders/:id/steps', ['Order', 'Earnings']),
  }),
});
