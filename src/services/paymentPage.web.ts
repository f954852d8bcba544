import type * as Native from './paymentPage';

export const openPaymentPage: typeof Native.openPaymentPage = url => window.location.assign(url);
