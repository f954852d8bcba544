import { bySoonestThenBestRated, takesWeight } from '@homebaker/domain';
import type { ParsedRequestOf, ResultOf } from '@homebaker/domain/contract';
import { conflict } from '../platform/errors';
import type { Catalogue } from './market/catalogue';
import type { Kitchen } from './market/kitchen';
import type { Outlook } from './market/market';
import { cartListingOf } from './views';

/** The kitchen that bakes most of the items; among those the same one as before, or else the soonest. */
export function kitchenForReorder(
  catalogue: Catalogue,
  outlook: Outlook,
  { items, otherBakerThan, wanted }: ParsedRequestOf<'POST /reorders'>['body'],
): ResultOf<'POST /reorders'> {
  const suits = ({ baker }: Kitchen): boolean =>
    baker.id !== otherBakerThan &&
    (!wanted || (wanted.fulfilment === 'delivery' ? baker.offersDelivery : baker.offersPickup));
  const candidatesByItem = items.map(({ productId, weightGrams }) =>
    (catalogue.byId.has(productId) ? outlook.candidatesFor(productId) : []).filter(
      ({ kitchen, listing }) => suits(kitchen) && (weightGrams === null || takesWeight(listing, weightGrams)),
    ),
  );
  const byKitchen = new Map(candidatesByItem.flat().map(candidate => [candidate.kitchen, candidate]));
  const offers = [...byKitchen].flatMap(([kitchen, candidate]) => {
    const listings = candidatesByItem.map(forItem => forItem.find(each => each.kitchen === kitchen)?.listing);
    const baked = listings.filter(listing => listing !== undefined);
    const isPrevious = baked.some(listing => items.some(item => item.listingId === listing.id));
    const earliestSlotMs = kitchen.firstSlotMs(baked, outlook.nowMs, wanted?.slotStart.getTime() ?? 0);
    const merit = baked.length * 2 + Number(isPrevious);
    return earliestSlotMs === null ? [] : { ...candidate, earliestSlotMs, listings, merit };
  });
  const [best] = offers.sort((a, b) => b.merit - a.merit || bySoonestThenBestRated(a, b));
  if (!best) {
    throw conflict('no_baker', `No ${otherBakerThan ? 'other ' : ''}baker nearby bakes this right now.`);
  }
  return {
    kitchen: { id: best.kitchen.baker.id, name: best.kitchen.baker.kitchenName },
    slotStart: best.earliestSlotMs,
    listings: best.listings.map(listing => {
      const product = listing && catalogue.byId.get(listing.productId);
      return listing && product ? cartListingOf(product, listing) : null;
    }),
  };
}
