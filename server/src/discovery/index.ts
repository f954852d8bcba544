import { cityAt, linePriceMinor, roundDistanceKm, takesWeight } from '@homebaker/domain';
import { pictureOf } from '../catalogue';
import { rateMinorOf } from '../kitchens';
import { liveCities } from '../places';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { notFound } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { candidatesNear } from './offers';
import './tables';

function routes(api: Api, ctx: Context): void {
  api.route('GET /home', async ({ query }) => {
    const city = cityAt(await liveCities(ctx.db), query);
    const candidates = city ? await candidatesNear(ctx, city, query) : [];
    const categories = await ctx.db
      .selectFrom('categories')
      .selectAll()
      .where('hidden', '=', false)
      .orderBy('position')
      .execute();
    const products = await ctx.db
      .selectFrom('products')
      .selectAll()
      .where('active', '=', true)
      .orderBy('shelfPosition')
      .execute();
    const cards = products.flatMap(product => {
      const offers = candidates.filter(({ listing }) => listing.productId === product.id);
      const fromMinor = Math.min(...offers.map(({ listing }) => rateMinorOf(listing)));
      return offers[0]
        ? {
            ...product,
            picture: pictureOf(product.drawing, product.photoIds),
            fromMinor,
            earliestSlot: offers[0].earliestSlotMs,
          }
        : [];
    });
    const rows = categories.map(({ id, name }) => ({
      category: id,
      name,
      items: cards.filter(card => card.category === id),
    }));
    return { timeZone: city?.timeZone ?? null, rows: rows.filter(row => row.items.length > 0) };
  });

  api.route('GET /products/:id', ({ params }) =>
    ctx.db
      .selectFrom('products')
      .innerJoin('categories', 'categories.id', 'products.category')
      .selectAll('products')
      .select('soldBy')
      .where(eb => eb.and({ 'products.id': params.id, active: true }))
      .executeTakeFirstOrThrow(() => notFound('product')),
  );

  api.route('GET /products/:id/offers', async ({ params, query }) => {
    const city = cityAt(await liveCities(ctx.db), query);
    const items = (city ? await candidatesNear(ctx, city, query) : [])
      .filter(
        ({ listing }) =>
          listing.productId === params.id && (!query.weightGrams || takesWeight(listing, query.weightGrams)),
      )
      .map(({ kitchen, listing, ...rank }) => ({
        ...kitchen,
        ...listing,
        listingId: listing.id,
        distanceKm: roundDistanceKm(rank.distanceKm),
        earliestSlot: rank.earliestSlotMs,
        priceMinor: linePriceMinor(rateMinorOf(listing), {
          weightGrams: listing.pricePerKgMinor ? (query.weightGrams ?? 1000) : null,
          tiers: query.tiers,
          quantity: 1,
        }),
      }));
    return { items, timeZone: city?.timeZone ?? null };
  });
}

export const discovery: Feature = { routes };
