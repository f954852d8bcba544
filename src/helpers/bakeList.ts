import { formatTime, formatWeight, itemTitle, localDate, plural } from '@homebaker/domain';
import type { KitchenOrder, OrderItem } from '@homebaker/domain/contract';
import { dotted, formatWhen, itemOptions } from './format';

interface BakeTotal {
  /** "Red velvet · Classic · eggless" */
  what: string;
  /** "4.5 kg in 2 cakes" or "3 × box of 6" */
  amount: string;
}

const sumOf = (items: OrderItem[], measure: (item: OrderItem) => number): number =>
  items.reduce((sum, item) => sum + measure(item) * item.quantity, 0);
const gramsOf = (items: OrderItem[]): number => sumOf(items, item => item.weightGrams ?? 0);

/** Eggless is another batter, so it is totalled apart. */
export function bakeTotals(orders: KitchenOrder[]): BakeTotal[] {
  const batches = new Map<string, OrderItem[]>();
  for (const item of orders.flatMap(order => order.items)) {
    const what = dotted(item.name, item.flavours.join(', '), item.eggless && 'eggless');
    batches.set(what, [...(batches.get(what) ?? []), item]);
  }
  return [...batches]
    .map(([what, items]) => {
      const [count, grams] = [sumOf(items, () => 1), gramsOf(items)];
      return {
        what,
        amount:
          grams > 0 ? `${formatWeight(grams)} in ${plural(count, 'cake')}` : `${count} × ${items[0]?.unit}`,
      };
    })
    .sort((a, b) => a.what.localeCompare(b.what));
}

/** "2 orders · 4 kg" */
export function workload(orders: KitchenOrder[]): string {
  const grams = gramsOf(orders.flatMap(order => order.items));
  return dotted(plural(orders.length, 'order'), grams > 0 && formatWeight(grams));
}

export const handoverVerb = (order: KitchenOrder): string =>
  order.fulfilment === 'pickup' ? 'Pick-up' : 'Deliver';

/** "Deliver tomorrow 14:00 · Surulere · 3 km" */
export const handoverLine = (order: KitchenOrder, now: number): string =>
  dotted(
    `${handoverVerb(order)} ${formatWhen(order.slotStart, order.timeZone, now).replace(/^(To|Yes)/, start => start.toLowerCase())}`,
    order.fulfilment === 'delivery' && order.area,
    order.fulfilment === 'delivery' && order.distanceKm !== null && `${order.distanceKm} km`,
  );

export const allergenLine = ({ allergens }: OrderItem): string =>
  allergens.length > 0 ? `Contains ${allergens.join(', ')}` : 'No allergens declared';

export const bakeHeading = (order: KitchenOrder): string =>
  dotted(formatTime(order.slotStart, order.timeZone), handoverVerb(order), `Order ${order.number}`);

/** Unanswered orders, those that are due or under way, and the rest. */
export function splitAgenda(
  orders: KitchenOrder[],
  now: number,
): Record<'fresh' | 'due' | 'later', KitchenOrder[]> {
  const taken = orders.filter(order => order.status !== 'placed');
  const isDue = ({ status, slotStart, timeZone }: KitchenOrder): boolean =>
    status !== 'accepted' || localDate(slotStart, timeZone) <= localDate(now, timeZone);
  return {
    fresh: orders.filter(order => order.status === 'placed'),
    due: taken.filter(isDue),
    later: taken.filter(order => !isDue(order)),
  };
}

export interface PrintedPage {
  title: string;
  sections: { heading: string; lines: string[] }[];
}

export const printedBakeList = (title: string, orders: KitchenOrder[]): PrintedPage => ({
  title,
  sections: [
    { heading: 'Totals', lines: bakeTotals(orders).map(({ what, amount }) => `${what}: ${amount}`) },
    ...orders.map(order => ({
      heading: dotted(bakeHeading(order), order.status === 'placed' && 'not yet accepted'),
      lines: [
        order.allergyNote && `ALLERGY NOTE: ${order.allergyNote}`,
        ...order.items.flatMap(item => [
          dotted(itemTitle(item), itemOptions(item)),
          item.message && `Message: “${item.message}”`,
          item.notes,
          allergenLine(item),
        ]),
        order.giftNote && `Gift note: “${order.giftNote}”`,
      ].filter(Boolean),
    })),
  ],
});
