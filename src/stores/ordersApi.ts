import { api, pages, query } from './api';

export const { useOrdersInfiniteQuery, useOrderQuery } = api.injectEndpoints({
  endpoints: build => ({
    orders: pages(build, 'GET /orders', ['Order']),
    order: query(build, 'GET /orders/:id', ['Order']),
  }),
});
