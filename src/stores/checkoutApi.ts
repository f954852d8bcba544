import { api, mutation, query } from './api';

export const { useCheckoutPreviewQuery, usePlaceOrderMutation, usePayOrderMutation } = api.injectEndpoints({
  endpoints: build => ({
    checkoutPreview: query(build, 'POST /checkout/preview', ['Slot']),
    placeOrder: mutation(build, 'POST /orders', ['Order', 'Slot']),
    payOrder: mutation(build, 'POST /orders/:id/payments', ['Order']),
  }),
});
