import { formatMoney, type Currency } from '@homebaker/domain';
import { html } from '@homebaker/server';
import type { Host } from '../host';
import { sendPage } from '../page';
import { listReply, refuse, type PageQuery, type PaystackAccount } from './account';

export interface Charge {
  id: number;
  domain: 'test';
  reference: string;
  status: 'abandoned' | 'ongoing' | 'failed' | 'success';
  amount: number;
  requested_amount: number;
  fees: number | null;
  currency: Currency;
  channel: string;
  paid_at: string | null;
  callback_url: string;
  metadata: { cancel_action?: string };
}

export interface Charges {
  byReference: Record<string, Charge>;
  /** As the buyer would on the checkout page. `changes` plants a wrong amount or currency. */
  pay(reference: string, changes?: Partial<Charge>): Promise<void>;
}

type Initialize = Pick<Charge, 'reference' | 'amount' | 'currency' | 'callback_url' | 'metadata'> & {
  email?: string;
  channels?: string[];
};

export function addCharges(host: Host, account: PaystackAccount): Charges {
  const { state, save } = host.saved('paystack-charges', {
    lastId: 1000,
    byReference: {} as Record<string, Charge>,
  });
  const { byReference } = state;

  async function pay(reference: string, changes: Partial<Charge> = {}): Promise<void> {
    const charge = byReference[reference];
    if (charge && charge.status !== 'success') {
      const fees = Math.min(200_000, Math.round(charge.amount * 0.015));
      Object.assign(charge, { status: 'success', fees, paid_at: host.clock.now().toISOString() }, changes);
      save();
      await account.sendWebhook('charge.success', charge);
    }
  }

  account.api(api => {
    api.post<{ Body: Initialize }>(
      '/transaction/initialize',
      ({ body: { email, channels, ...body } }, reply) => {
        if (!email || !Number.isInteger(body.amount) || body.amount <= 0) {
          return refuse(reply, 400, 'Invalid email or amount');
        }
        if (byReference[body.reference]) {
          return refuse(reply, 400, 'Duplicate Transaction Reference', 'duplicate_reference');
        }
        const { reference } = body;
        byReference[reference] = {
          ...body,
          id: ++state.lastId,
          domain: 'test',
          status: 'abandoned',
          requested_amount: body.amount,
          fees: null,
          channel: channels?.[0] ?? 'card',
          paid_at: null,
        };
        save();
        const data = {
          authorization_url: `${host.publicUrl}/sandbox/pay/${reference}`,
          access_code: reference,
          reference,
        };
        return { status: true, message: 'Authorization URL created', data };
      },
    );
    api.get<{ Params: { reference: string } }>('/transaction/verify/:reference', ({ params }, reply) => {
      const data = byReference[params.reference];
      return data
        ? { status: true, message: 'Verification successful', data }
        : refuse(reply, 400, 'Transaction reference not found.', 'transaction_not_found');
    });
    api.get<{ Querystring: PageQuery }>('/transaction', ({ query }) =>
      listReply('Transactions retrieved', Object.values(byReference), query),
    );
  });

  host.app.route<{ Params: { reference: string }; Body?: { outcome?: string } }>({
    method: ['GET', 'POST'],
    url: '/sandbox/pay/:reference',
    async handler({ params, body }, reply) {
      const charge = byReference[params.reference];
      if (!charge) {
        return sendPage(reply.code(404), 'Demo payment', html`<p>There is no such payment.</p>`);
      }
      if (body?.outcome === 'pay' || charge.status === 'success') {
        await pay(charge.reference);
        return reply.redirect(
          `${charge.callback_url}?trxref=${charge.reference}&reference=${charge.reference}`,
          303,
        );
      }
      if (body?.outcome === 'close') {
        return reply.redirect(charge.metadata.cancel_action ?? charge.callback_url, 303);
      }
      if (body?.outcome === 'decline') {
        charge.status = 'failed';
        save();
      }
      return sendPage(
        reply,
        'Demo payment',
        html`<section>
          <h2>${formatMoney(charge.amount, charge.currency)}</h2>
          <small>This page stands in for Paystack. No money moves.</small>
          ${charge.status === 'failed' && html`<p role="alert">Your bank declined the payment.</p>`}
          <form method="post">
            <button class="main" name="outcome" value="pay">Pay</button>
            <button name="outcome" value="decline">Decline</button>
            <button name="outcome" value="close">Close</button>
          </form>
        </section>`,
      );
    },
  });

  return { byReference, pay };
}
