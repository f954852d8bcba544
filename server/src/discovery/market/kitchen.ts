import {
  bookingsOf,
  distanceKm,
  earliestSlotMs,
  leadTimeHoursFor,
  MINUTE_MS,
  orderingWindow,
  scheduleOf,
  type Point,
} from '@homebaker/domain';
import type { loadDiary } from '../../kitchens';
import type { CityRow } from '../../places';
import type { KitchenRow, Listing } from './rows';

type Diary = Awaited<ReturnType<typeof loadDiary>>;

// Clock hours start on a quarter hour in every time zone, so an earliest slot cannot change between two of them.
const QUARTER_MS = 15 * MINUTE_MS;

/** An approved kitchen as it was last read. Any change replaces it, so what it remembers is never stale. */
export class Kitchen {
  private diary?: Diary;
  private readonly slotByLeadTime = new Map<number, number | null>();
  private slotsPeriod = 0;
  private measuredFrom?: Point;
  private measuredKm = 0;

  constructor(
    readonly baker: KitchenRow,
    readonly city: CityRow,
  ) {}

  earliestSlotMs(listing: Listing, nowMs: number): number | null {
    const period = Math.floor(nowMs / QUARTER_MS) + Math.ceil(nowMs / QUARTER_MS);
    if (period !== this.slotsPeriod) {
      this.slotsPeriod = period;
      this.slotByLeadTime.clear();
    }
    const known = this.slotByLeadTime.get(listing.leadTimeHours ?? 0);
    if (known !== undefined) {
      return known;
    }
    const slotMs = this.firstSlotMs([listing], nowMs, nowMs);
    this.slotByLeadTime.set(listing.leadTimeHours ?? 0, slotMs);
    return slotMs;
  }

  /** Her first open slot for all of these together, at or after `wantedMs`. */
  firstSlotMs(listings: Listing[], nowMs: number, wantedMs: number): number | null {
    const { schedule, bookings } = (this.diary ??= this.readDiary());
    const { fromMs, untilMs } = orderingWindow(nowMs, leadTimeHoursFor(this.baker, listings));
    return earliestSlotMs(schedule, bookings, { fromMs: Math.max(fromMs, wantedMs), untilMs });
  }

  /** One request asks once for each of her listings. */
  distanceKmFrom(place: Point): number {
    if (place !== this.measuredFrom) {
      this.measuredFrom = place;
      this.measuredKm = distanceKm(this.baker, place);
    }
    return this.measuredKm;
  }

  private readDiary(): Diary {
    const schedule = scheduleOf({ ...this.baker, timeZone: this.city.timeZone });
    return { schedule, bookings: bookingsOf(schedule, this.baker.takenSlotsMs) };
  }
}
