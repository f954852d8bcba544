import type { Feature } from '../platform/feature';

export { kitchenApplied, kitchenStatusChanged, type KitchenStatusChange } from './events';
export { loadDiary, loadKitchen, rateMinorOf, type Kitchen } from './kitchen';
export type { BakerRow, ListingRow } from './tables';

export const kitchens: Feature = {};
