import { z } from 'zod';
import type { Context } from '../../platform/context';
import { callPaystack, listPaystack } from './client';

export const providerRefund = z.object({
  id: z.coerce.string(),
  status: z.string(),
  amount: z.coerce.number(),
  merchant_note: z.string().nullish(),
});
export type ProviderRefund = z.output<typeof providerRefund>;

/** Paystack has no idempotency key for refunds: ours travels as the note, to be looked for after a lost reply. */
export const createRefund = (
  ctx: Context,
  reference: string,
  amountMinor: number,
  refundId: string,
): Promise<ProviderRefund> =>
  callPaystack(ctx, 'POST', '/refund', providerRefund, {
    transaction: reference,
    amount: amountMinor,
    merchant_note: refundId,
  });

/** Takes the charge's numeric id: filtering by reference returns nothing. */
export async function listRefunds(ctx: Context, chargeId: string): Promise<ProviderRefund[]> {
  const refunds: ProviderRefund[] = [];
  for await (const refund of listPaystack(ctx, '/refund', providerRefund, { transaction: chargeId })) {
    refunds.push(refund);
  }
  return refunds;
}
