import { api, query } from './api';

export const { useHomeQuery, useProductQuery, useOffersQuery } = api.injectEndpoints({
  endpoints: build => ({
    home: query(build, 'GET /home', ['Catalogue']),
    product: query(build, 'GET /products/:id', ['Catalogue']),
    offers: query(build, 'GET /products/:id/offers', ['Catalogue', 'Slot']),
  }),
});
