import type { BakerStatus } from '@homebaker/domain';
import type { AuditAction } from '@homebaker/domain/contract';
import { kitchenStatusChanged, loadKitchen } from '../kitchens';
import { notify } from '../notifications';
import type { Viewer } from '../platform/api';
import type { Context } from '../platform/context';
import { conflict, forbidden, invalid } from '../platform/errors';
import { announce } from '../platform/live';
import { audited } from './audit';

interface Decision {
  from: BakerStatus[];
  to: BakerStatus;
  action: AuditAction;
  title: string;
  /** Where this is left out, the operator must give a reason, which the baker reads instead. */
  body?: string;
}

// prettier-ignore
const DECISIONS: Decision[] = [
  { from: ['pending', 'refused'], to: 'approved', action: 'baker_approved', title: 'Your kitchen is approved', body: 'Buyers near you can order whatever you list.' },
  { from: ['pending'], to: 'refused', action: 'baker_refused', title: 'Your application needs changes' },
  { from: ['approved'], to: 'suspended', action: 'baker_suspended', title: 'Your kitchen is suspended' },
  { from: ['suspended'], to: 'approved', action: 'baker_reinstated', title: 'Your kitchen is open again', body: 'Buyers can see your listings, and your payouts will resume.' },
];

export async function setBakerStatus(
  ctx: Context,
  operator: Viewer,
  bakerId: string,
  { status, reason }: { status: BakerStatus; reason: string },
): Promise<void> {
  await audited(ctx, operator, async trx => {
    const kitchen = await loadKitchen(trx, bakerId, { lock: true });
    if (kitchen.userId === operator.id) {
      throw forbidden('Another operator must decide about your own kitchen.');
    }
    const decision = DECISIONS.find(({ from, to }) => from.includes(kitchen.status) && to === status);
    if (!decision) {
      throw conflict('status_changed', `This kitchen is ${kitchen.status} now. Please check it again.`);
    }
    if (!decision.body && !reason) {
      throw invalid('reason', 'Give a reason. The baker will read it.');
    }
    if (status === 'approved') {
      await trx
        .selectFrom('users')
        .select('id')
        .where(eb => eb.and({ id: kitchen.userId }))
        .where('deletedAt', 'is', null)
        .where('blockedAt', 'is', null)
        .executeTakeFirstOrThrow(() => conflict('account_closed', 'Her account is blocked or deleted.'));
    }
    const statusReason = decision.body ? '' : reason;
    await trx.updateTable('bakers').set({ status, statusReason }).where('id', '=', bakerId).execute();
    await notify(ctx, trx, {
      userId: kitchen.userId,
      kind: 'kitchen',
      title: decision.title,
      body: decision.body ?? reason,
      link: '/kitchen',
    });
    await announce(trx, [kitchen.userId], ['Account', 'Kitchen']);
    await ctx.jobs.emit(trx, kitchenStatusChanged, { bakerId, status });
    return {
      action: decision.action,
      subject: kitchen.kitchenName,
      about: [kitchen.userId],
      before: { status: kitchen.status },
      after: { status, ...(reason && { reason }) },
    };
  });
}
