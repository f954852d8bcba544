export const PAYMENT_STATUSES = ['initiated', 'success', 'failed', 'refunded'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const REFUND_STATUSES = ['pending', 'processed', 'failed', 'needs_attention'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

export const DESIGN_STATUSES = ['open', 'quoted', 'accepted', 'expired', 'cancelled'] as const;
export type DesignStatus = (typeof DESIGN_STATUSES)[number];

export const QUOTE_STATUSES = ['sent', 'accepted', 'rejected', 'withdrawn'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];
