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
  { items, otherBakerThan }: ParsedRequestOf<'POST /reorders'>['body'],
): ResultOf<'POST /reorders'> {
  const candidatesByItem = items.map(({ productId, weightGrams }) =>
    (catalogue.byId.has(productId) ? outlook.candidatesFor(productId) : []).filter(
      ({ kitchen, listing }) =>
        kitchen.baker.id !== otherBakerThan && (weightGrams === null || takesWeight(listing, weightGrams)),
    ),
  );
  const candidates = candidatesByItem.flat();
  const itemCounts = new Map<Kitchen, number>();
  candidates.forEach(({ kitchen }) => itemCounts.set(kitchen, (itemCounts.get(kitchen) ?? 0) + 1));
  const previous = candidates.find(({ listing }) =>
    items.some(item => item.listingId === listing.id),
  )?.kitchen;
  const merit = (kitchen: Kitchen): number =>
    (itemCounts.get(kitchen) ?? 0) * 2 + Number(kitchen === previous);
  const [best] = candidates.sort(
    (a, b) => merit(b.kitchen) - merit(a.kitchen) || bySoonestThenBestRated(a, b),
  );
  if (!best) {
    throw conflict('no_baker', `No ${otherBakerThan ? 'other ' : ''}baker nearby bakes this right now.`);
  }
  return {
    kitchen: { id: best.kitchen.baker.id, name: best.kitchen.baker.kitchenName },
    listings: candidatesByItem.map(forItem => {
      const listing = forItem.find(({ kitchen }) => kitchen === best.kitchen)?.listing;
      const product = listing && catalogue.byId.get(listing.productId);
      return listing && product ? cartListingOf(product, listing) : null;
    }),
  };
}
