import { cityAt, distanceKm, isTakingOrders, type Point, type Rankable } from '@homebaker/domain';
import { rateMinorOf } from '../../kitchens';
import type { CityRow } from '../../places';
import type { Catalogue } from './catalogue';
import { Kitchen } from './kitchen';
import { periodAt } from './period';
import type { KitchenRow, Listing } from './rows';

export interface Candidate extends Rankable {
  kitchen: Kitchen;
  listing: Listing;
  rateMinor: number;
}

/** The market as one buyer sees it, from one place at one moment. */
export interface Outlook {
  city: CityRow | undefined;
  nowMs: number;
  /** Every listing of the product that she can order, in no order. */
  candidatesFor(productId: string): Candidate[];
}

/** A listing with a copy of all that a search asks of it, since following pointers would be most of a search. */
interface Seller extends Point {
  kitchen: Kitchen;
  listing: Listing;
  radiusKm: number;
  ratingAvg: number | null;
  rateMinor: number;
  slotPeriod: number;
  slotMs: number | null;
}

/** Everything that buyers browse, in memory. */
export class Market {
  readonly kitchens = new Map<string, Kitchen>();
  private readonly sellersByCityAndProduct = new Map<string, Map<string, Seller[]>>();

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
    const { lat, lng, radiusKm, ratingAvg } = baker;
    for (const listing of isTakingOrders(baker) ? baker.listings : []) {
      const sellers = byProduct.get(listing.productId) ?? [];
      const rateMinor = rateMinorOf(listing);
      sellers.push({
        lat,
        lng,
        kitchen,
        listing,
        radiusKm,
        ratingAvg,
        rateMinor,
        slotPeriod: 0,
        slotMs: null,
      });
      byProduct.set(listing.productId, sellers);
    }
  }

  remove(bakerId: string): void {
    const baker = this.kitchens.get(bakerId)?.baker;
    const byProduct = baker && this.sellersByCityAndProduct.get(baker.cityId);
    for (const listing of baker?.listings ?? []) {
      const others = byProduct?.get(listing.productId)?.filter(seller => seller.listing !== listing);
      byProduct?.set(listing.productId, others ?? []);
    }
    this.kitchens.delete(bakerId);
  }

  seenFrom({ lat, lng }: Point, now: Date, exceptBakerId?: string | null): Outlook {
    const place = { lat, lng };
    const nowMs = now.getTime();
    const period = periodAt(nowMs);
    const city = cityAt(this.cities, place);
    const byProduct = city && this.sellersByCityAndProduct.get(city.id);
    const excepted = exceptBakerId ? this.kitchens.get(exceptBakerId) : undefined;
    return {
      city,
      nowMs,
      candidatesFor(productId) {
        const candidates: Candidate[] = [];
        for (const seller of byProduct?.get(productId) ?? []) {
          const { kitchen, listing, ratingAvg, rateMinor } = seller;
          const km = distanceKm(seller, place);
          if (km > seller.radiusKm || kitchen === excepted) {
            continue;
          }
          if (seller.slotPeriod !== period) {
            seller.slotPeriod = period;
            seller.slotMs = kitchen.earliestSlotMs(listing, nowMs);
          }
          if (seller.slotMs !== null) {
            candidates.push({
              kitchen,
              listing,
              distanceKm: km,
              earliestSlotMs: seller.slotMs,
              ratingAvg,
              rateMinor,
            });
          }
        }
        return candidates;
      },
    };
  }
}
