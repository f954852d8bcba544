import { z } from 'zod';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { ApiError } from '../platform/errors';
import { isSignedByPaystack } from '../providers/paystack/client';

const webhook = z.object({ event: z.string(), data: z.unknown() });

export function webhookRoutes(outer: Api, ctx: Context): Promise<void> {
  return outer.scoped(api => {
    // The signature is over the bytes as they were sent.
    api.app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    api.route('POST /webhooks/paystack', async ({ request: { body, headers } }) => {
      if (!Buffer.isBuffer(body) || !isSignedByPaystack(ctx, body, String(headers['x-paystack-signature']))) {
        throw new ApiError(401, 'bad_signature', 'The signature does not match.');
      }
      const { event, data } = webhook.parse(JSON.parse(body.toString()));
      for (const feature of ctx.features) {
        await feature.paystackEvents?.[event]?.(ctx, data);
      }
      return { received: true };
    });
  });
}
