import { isFinal } from '@homebaker/domain';
import type { BuyerOrder } from '@homebaker/domain/contract';
import { wasLetDown } from '../helpers/orderStory';
import { useAction } from './useAction';
import { useReorder } from './useReorder';

interface OrderAgain {
  label: string;
  /** She still has no cake for her day. */
  isUrgent: boolean;
  busy: boolean;
  run(): void;
}

/** Nothing for a live order, or for a custom design, which reopens for quotes instead. */
export function useOrderAgain(order: BuyerOrder | undefined): OrderAgain | undefined {
  const reorder = useReorder();
  const { run, busy } = useAction(reorder);
  if (!order || !isFinal(order.status) || order.items.some(item => item.listingId === null)) {
    return undefined;
  }
  const isUrgent = wasLetDown(order);
  return {
    isUrgent,
    busy,
    label: isUrgent ? 'Order from the next baker' : 'Order again',
    run: () => void run(order.items, isUrgent ? { otherBakerThan: order.bakerId } : undefined),
  };
}
