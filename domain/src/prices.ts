import { scaleMinor } from './money';

const BASIS_POINTS = 10_000;

export function cakePriceMinor(pricePerKgMinor: number, weightGrams: number, tiers: number): number {
  const baseMinor = scaleMinor(pricePerKgMinor, weightGrams, 1000);
  return baseMinor + scaleMinor(baseMinor, tiers - 1, 10);
}

export interface Amount {
  /** Null for goods sold by the unit. */
  weightGrams: number | null;
  tiers: number;
  quantity: number;
}

/** `rateMinor` is the listing's price for a kilogram or a unit. */
export const linePriceMinor = (rateMinor: number, { weightGrams, tiers, quantity }: Amount): number =>
  (weightGrams === null ? rateMinor : cakePriceMinor(rateMinor, weightGrams, tiers)) * quantity;

export interface DeliveryRates {
  baseFeeMinor: number;
  perKmFeeMinor: number;
}

/** Road distances arrive to a tenth of a metre. */
export const deliveryFeeMinor = (rates: DeliveryRates, roadMetres: number): number =>
  rates.baseFeeMinor + scaleMinor(rates.perKmFeeMinor, Math.round(roadMetres * 10), 10_000);

export const commissionMinor = (amountMinor: number, commissionBasisPoints: number): number =>
  scaleMinor(amountMinor, commissionBasisPoints, BASIS_POINTS);

export interface OrderAmounts {
  subtotalMinor: number;
  totalMinor: number;
  commissionBasisPoints: number;
}

export interface Split {
  commissionMinor: number;
  earningsMinor: number;
}

/** The delivery fee is all the baker's. */
export function completedSplit(order: OrderAmounts): Split {
  const commission = commissionMinor(order.subtotalMinor, order.commissionBasisPoints);
  return { commissionMinor: commission, earningsMinor: order.totalMinor - commission };
}

export function cancelledSplit(order: OrderAmounts, keptMinor: number): Split {
  const commission = commissionMinor(keptMinor, order.commissionBasisPoints);
  return { commissionMinor: commission, earningsMinor: keptMinor - commission };
}
