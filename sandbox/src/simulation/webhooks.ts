import type { Webhook } from './site';
import type { World } from './world';

const FATES = ['once', 'once', 'once', 'once', 'twice', 'late', 'late', 'never'] as const;

/** One that the server refuses comes again later, as Paystack's do. */
export async function deliver(world: World, webhook: Webhook): Promise<string> {
  const { statusCode } = await world.site.request({
    method: 'POST',
    url: '/api/v1/webhooks/paystack',
    headers: { 'content-type': 'application/json', 'x-paystack-signature': webhook.signature },
    payload: webhook.body,
  });
  if (statusCode !== 200 && !world.lateWebhooks.includes(webhook)) {
    world.lateWebhooks.push(webhook);
  }
  return statusCode === 200 ? 'ok' : 'refused';
}

/** Decides what becomes of each webhook that Paystack has just sent. */
export async function carryWebhooks(world: World): Promise<string[]> {
  const references = [...world.books.payments, ...world.books.payouts].map(({ id }) => id);
  const rank = ({ body }: Webhook): number => references.findIndex(id => body.includes(id));
  const fates = [];
  for (const webhook of world.site.webhooks.splice(0).sort((a, b) => rank(a) - rank(b))) {
    const fate = world.dice.pick(FATES);
    if (fate === 'once' || fate === 'twice') {
      await Promise.all(Array.from({ length: fate === 'once' ? 1 : 2 }, () => deliver(world, webhook)));
    }
    if (fate === 'late' || fate === 'twice') {
      world.lateWebhooks.push(webhook);
    }
    fates.push(fate);
  }
  return fates;
}
