import { cityAt, isTakingOrders, type Point, type Rankable } from '@homebaker/domain';
import type { CityRow } from '../../places';
import type { Catalogue } from './catalogue';
import { Kitchen } from './kitchen';
import type { KitchenRow, Listing } from './rows';

export interface Candidate extends Rankable {
  kitchen: Kitchen;
  listing: Listing;
}

/** The market as one buyer sees it, from one place at one moment. */
export interface Outlook {
  city: CityRow | undefined;
  nowMs: number;
  /** Every listing of the product that she can order, in no order. */
  candidatesFor(productId: string): Candidate[];
}

type Sellers = Map<Listing, Kitchen>;

/** Everything that buyers browse, in memory. */
export class Market {
  readonly kitchens = new Map<string, Kitchen>();
  private readonly sellersByCityAndProduct = new Map<string, Map<string, Sellers>>();

  constructor(
    private readonly cities: CityRow[],
    public catalogue: Catalogue,
  ) {
    cities.forEach(city => this.sellersByCityAndProduct.set(city.id, new Map()));
  }

  add(baker: KitchenRow): void {
    const city = this.cities.find(({ id }) => id === baker.cityId);
    const byProduct = this.sellersByCityAndProduct.get(baker.cityId);
    if (!city || !byProduct) {
      return;
    }
    const kitchen = new Kitchen(baker, city);
    this.kitchens.set(baker.id, kitchen);
    for (const listing of isTakingOrders(baker) ? baker.listings : []) {
      const sellers: Sellers = byProduct.get(listing.productId) ?? new Map();
      byProduct.set(listing.productId, sellers.set(listing, kitchen));
    }
  }

  remove(bakerId: string): void {
    const baker = this.kitchens.get(bakerId)?.baker;
    const byProduct = baker && this.sellersByCityAndProduct.get(baker.cityId);
    baker?.listings.forEach(listing => byProduct?.get(listing.productId)?.delete(listing));
    this.kitchens.delete(bakerId);
  }

  seenFrom({ lat, lng }: Point, now: Date, exceptBakerId?: string | null): Outlook {
    const place = { lat, lng };
    const nowMs = now.getTime();
    const city = cityAt(this.cities, place);
    const byProduct = city && this.sellersByCityAndProduct.get(city.id);
    const excepted = exceptBakerId ? this.kitchens.get(exceptBakerId) : undefined;
    return {
      city,
      nowMs,
      candidatesFor(productId) {
        const candidates: Candidate[] = [];
        byProduct?.get(productId)?.forEach((kitchen, listing) => {
          const distanceKm = kitchen.distanceKmFrom(place);
          const inReach = distanceKm <= kitchen.baker.radiusKm && kitchen !== excepted;
          const earliestSlotMs = inReach ? kitchen.earliestSlotMs(listing, nowMs) : null;
          if (earliestSlotMs !== null) {
            candidates.push({
              kitchen,
              listing,
              distanceKm,
              earliestSlotMs,
              ratingAvg: kitchen.baker.ratingAvg,
            });
          }
        });
        return candidates;
      },
    };
  }
}
