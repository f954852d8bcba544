import { DESIGN_NAMES, formatWeight } from '@homebaker/domain';
import { notify } from '../notifications';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announce } from '../platform/live';
import type { DesignRow } from './tables';

interface Words {
  title: string;
  body: string;
}

/** "6 kg custom wedding cake" */
export const cakeName = (design: DesignRow): string =>
  `${formatWeight(design.weightGrams)} ${DESIGN_NAMES[design.occasion].toLowerCase()}`;

export const tellBuyer = (ctx: Context, trx: Db, design: DesignRow, words: Words): Promise<void> =>
  notify(ctx, trx, {
    ...words,
    userId: design.buyerId,
    kind: 'quotes',
    link: `/design/requests/${design.id}`,
  });

export async function tellBakers(
  ctx: Context,
  trx: Db,
  design: DesignRow,
  bakerIds: string[],
  words: Words,
): Promise<void> {
  if (bakerIds.length === 0) {
    return;
  }
  const bakers = await trx.selectFrom('bakers').select('userId').where('id', 'in', bakerIds).execute();
  for (const { userId } of bakers) {
    await notify(ctx, trx, { ...words, userId, kind: 'quotes', link: `/kitchen/requests/${design.id}` });
  }
}

export async function announceDesign(trx: Db, design: DesignRow): Promise<void> {
  const bakers = await trx
    .selectFrom('designInvitations')
    .innerJoin('bakers', 'bakers.id', 'bakerId')
    .select('userId')
    .where('designId', '=', design.id)
    .where('declined', '=', false)
    .execute();
  await announce(trx, [design.buyerId, ...bakers.map(baker => baker.userId)], ['Design']);
}
