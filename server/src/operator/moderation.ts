import { hideMessage } from '../messages';
import { findOrder } from '../orders';
import type { Api, Viewer } from '../platform/api';
import type { Context } from '../platform/context';
import { notFound } from '../platform/errors';
import { hideReview } from '../reviews';
import { audited } from './audit';
import { aboutOrder } from './orderActions';

const HIDEABLE = {
  review: { table: 'reviews', hide: hideReview },
  message: { table: 'messages', hide: hideMessage },
} as const;

export function moderationRoutes(api: Api, ctx: Context): void {
  async function hide(
    operator: Viewer,
    what: keyof typeof HIDEABLE,
    id: string,
    reason: string,
  ): Promise<void> {
    await audited(ctx, operator, async trx => {
      const { orderId, hiddenAt } = await trx
        .selectFrom(HIDEABLE[what].table)
        .select(['orderId', 'hiddenAt'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound(what));
      if (hiddenAt) {
        return null;
      }
      await HIDEABLE[what].hide(ctx, trx, id);
      return {
        ...(await aboutOrder(trx, await findOrder(trx, { id: orderId }))),
        action: `${what}_hidden`,
        before: { hidden: false },
        after: { hidden: true, reason },
      };
    });
  }

  api.route('POST /operator/reviews/:id/hide', ({ viewer, params, body }) =>
    hide(viewer, 'review', params.id, body.reason),
  );
  api.route('POST /operator/messages/:id/hide', ({ viewer, params, body }) =>
    hide(viewer, 'message', params.id, body.reason),
  );
}
