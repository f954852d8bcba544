import { formatMoney } from '@homebaker/domain';
import { html, type Html } from '@homebaker/server';
import type { Host } from '../host';
import { sendPage } from '../page';
import type { Charge, Charges } from './charges';

function choices(charge: Charge): Html {
  const byCard = charge.channel === 'card';
  const waiting = byCard
    ? 'Your bank asks you to approve this payment (3-D Secure).'
    : 'Waiting for your money to arrive.';
  return html`<section>
    <h2>${formatMoney(charge.amount, charge.currency)}</h2>
    <small>This page stands in for Paystack. No money moves.</small>
    ${charge.status === 'failed' && html`<p role="alert">Your bank declined the payment.</p>`}
    ${charge.status === 'ongoing' && html`<p role="status">${waiting}</p>`}
    <form method="post">
      <button class="main" name="outcome" value="pay">Pay</button>
      <button name="outcome" value="decline">Decline</button>
      <button name="outcome" value="close">Close</button>
      ${charge.status !== 'ongoing' && html`<button name="outcome" value="wait">${byCard ? 'Ask for 3-D Secure' : 'Leave it in progress'}</button>`}
    </form>
  </section>`;
}

/** The page that the buyer pays on. */
export function addCheckoutPage(host: Host, charges: Charges): void {
  host.app.route<{ Params: { reference: string }; Body?: { outcome?: string } }>({
    method: ['GET', 'POST'],
    url: '/sandbox/pay/:reference',
    async handler({ params: { reference }, body }, reply) {
      const charge = charges.byReference[reference];
      const outcome = body?.outcome;
      if (!charge) {
        return sendPage(reply.code(404), 'Demo payment', html`<p>There is no such payment.</p>`);
      }
      if (outcome === 'pay' || charge.status === 'success') {
        await charges.pay(reference);
        return reply.redirect(`${charge.callback_url}?trxref=${reference}&reference=${reference}`, 303);
      }
      if (outcome === 'close') {
        return reply.redirect(charge.metadata.cancel_action ?? charge.callback_url, 303);
      }
      if (outcome === 'decline' || outcome === 'wait') {
        charges.leave(reference, outcome === 'wait' ? 'ongoing' : 'failed');
      }
      return sendPage(reply, 'Demo payment', choices(charge));
    },
  });
}
