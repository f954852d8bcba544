import type { ResponseOf } from '@homebaker/domain/contract';
import { itemTitle } from '../../helpers/format';
import { useReorder } from '../../hooks/useReorder';
import { Section } from '../ui/Section';
import { ProductShelf } from './ProductShelf';

export function OrderAgain({ orders }: { orders: ResponseOf<'GET /home'>['again'] }) {
  const reorder = useReorder();
  const tiles = orders.flatMap(({ id, kitchenName, items }) =>
    items.slice(0, 1).map(first => ({
      id,
      name: itemTitle(first) + (items.length > 1 ? ` and ${items.length - 1} more` : ''),
      picture: first.picture,
      detail: kitchenName,
      open: () => void reorder(items),
    })),
  );
  return (
    <Section title="Order again">
      <ProductShelf tiles={tiles} />
    </Section>
  );
}
