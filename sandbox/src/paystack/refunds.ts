import type { Host } from '../host';
import { listReply, refuse, type PageQuery, type PaystackAccount } from './account';
import type { Charges } from './charges';

export interface Refund {
  id: number;
  transaction: number;
  transaction_reference: string;
  amount: number;
  currency: string;
  merchant_note: string;
  status: 'pending' | 'processed' | 'failed' | 'needs-attention';
}

export interface Refunds {
  all: Refund[];
  /** What becomes of pending refunds at the next `process`. */
  next: { status: Refund['status'] };
  process(): Promise<void>;
  refundedMinor(reference: string): number;
}

export function addRefunds(host: Host, account: PaystackAccount, charges: Charges): Refunds {
  const {
    state: { all },
    save,
  } = host.saved('paystack-refunds', { all: [] as Refund[] });
  const next: Refunds['next'] = { status: 'processed' };
  const refundedMinor = (reference: string): number =>
    all
      .filter(refund => refund.transaction_reference === reference && refund.status !== 'failed')
      .reduce((sum, refund) => sum + refund.amount, 0);

  account.api(api => {
    api.post<{ Body: { transaction: string; amount?: number; merchant_note?: string } }>(
      '/refund',
      ({ body }, reply) => {
        const charge = charges.byReference[body.transaction];
        if (charge?.status !== 'success') {
          return refuse(reply, 400, 'Transaction not found', 'transaction_not_found');
        }
        const { amount = charge.amount, merchant_note = '' } = body;
        if (amount + refundedMinor(charge.reference) > charge.amount) {
          return refuse(reply, 400, 'Total refund amount cannot be greater than original transaction amount');
        }
        const refund: Refund = {
          id: all.length + 1,
          transaction: charge.id,
          transaction_reference: charge.reference,
          amount,
          currency: charge.currency,
          merchant_note,
          status: 'pending',
        };
        all.push(refund);
        save();
        return {
          status: true,
          message: 'Refund has been queued for processing',
          data: { ...refund, transaction: charge },
        };
      },
    );
    api.get<{ Querystring: PageQuery & { transaction?: string } }>('/refund', ({ query }) =>
      listReply(
        'Refunds retrieved',
        all.filter(refund => !query.transaction || String(refund.transaction) === query.transaction),
        query,
      ),
    );
  });

  return {
    all,
    next,
    refundedMinor,
    async process() {
      for (const refund of all.filter(({ status }) => status === 'pending' && next.status !== 'pending')) {
        const { transaction_reference, amount, currency } = refund;
        refund.status = next.status;
        save();
        await account.sendWebhook(`refund.${refund.status}`, {
          status: refund.status,
          transaction_reference,
          refund_reference: null,
          amount: String(amount),
          currency,
        });
      }
    },
  };
}
