import type { RefundStatus } from '@homebaker/domain';
import { z } from 'zod';
import { post } from '../ledger';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { createRefund, listRefunds, type ProviderRefund } from '../providers/paystack/refunds';

const STATUS_BY_PAYSTACK: Record<string, RefundStatus> = {
  processed: 'processed',
  failed: 'failed',
  'needs-attention': 'needs_attention',
};

async function record(ctx: Context, refundId: string, news: ProviderRefund): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db.transaction().execute(async trx => {
    const refund = await trx
      .updateTable('refunds')
      .set({ providerRef: news.id, status: STATUS_BY_PAYSTACK[news.status] ?? 'pending', updatedAt: now })
      .where('id', '=', refundId)
      .where('status', '!=', 'processed')
      .returningAll()
      .executeTakeFirst();
    if (refund?.status === 'processed') {
      const lines = { refunds_due: refund.amountMinor, paystack: -refund.amountMinor };
      await post(trx, { kind: 'refund_paid', reference: refund.id, at: now, orderId: refund.orderId, lines });
    }
  });
}

/** Records what Paystack holds for a payment's refunds, and gives the ids of ours that it knows. */
async function syncRefunds(ctx: Context, paymentId: string): Promise<string[]> {
  const ours = await ctx.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select(['refunds.id', 'payments.providerRef as chargeId'])
    .where('paymentId', '=', paymentId)
    .execute();
  const theirs = ours[0]?.chargeId ? await listRefunds(ctx, ours[0].chargeId) : [];
  const known: string[] = [];
  for (const { id } of ours) {
    const news = theirs.find(refund => refund.merchant_note === id);
    if (news) {
      await record(ctx, id, news);
      known.push(id);
    }
  }
  return known;
}

export const sendRefund: Job<{ refundId: string }> = {
  name: 'send refund',
  async run(ctx, { refundId }) {
    const refund = await ctx.db
      .selectFrom('refunds')
      .selectAll()
      .where('id', '=', refundId)
      .executeTakeFirstOrThrow();
    if (refund.sentAt && (await syncRefunds(ctx, refund.paymentId)).includes(refundId)) {
      return;
    }
    await ctx.db.updateTable('refunds').set({ sentAt: ctx.clock.now() }).where('id', '=', refundId).execute();
    await record(ctx, refundId, await createRefund(ctx, refund.paymentId, refund.amountMinor, refundId));
  },
};

/** The event does not reliably say which refund it is about, so it only prompts a look. */
export async function onRefundEvent(ctx: Context, data: unknown): Promise<void> {
  const event = z.object({ transaction_reference: z.uuid() }).safeParse(data);
  if (event.success) {
    await syncRefunds(ctx, event.data.transaction_reference);
  }
}
