import { api, mutation, query } from './api';

export const {
  useCheckoutPreviewQuery,
  usePlaceOrderMutation,
  usePayOrderMutation,
  useVerifyPaymentMutation,
  useBanksQuery,
  useRefundHolderMutation,
  useRedirectRefundMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    checkoutPreview: query(build, 'POST /checkout/preview', ['Slot', 'Address']),
    placeOrder: mutation(build, 'POST /orders', ['Order', 'Slot', 'Design']),
    payOrder: mutation(build, 'POST /orders/:id/payments', ['Order']),
    verifyPayment: mutation(build, 'POST /orders/:id/verify', ['Order']),
    banks: query(build, 'GET /banks', []),
    refundHolder: mutation(build, 'POST /kitchen/bank/lookup', []),
    redirectRefund: mutation(build, 'POST /refunds/:id/account', ['Order']),
  }),
});
