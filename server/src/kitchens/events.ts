import type { BakerStatus } from '@homebaker/domain';
import type { Event } from '../platform/jobs';

export interface KitchenStatusChange {
  bakerId: string;
  status: BakerStatus;
}

export const kitchenStatusChanged: Event<KitchenStatusChange> = { name: 'kitchen status changed' };

/** A first application, or another after a refusal. */
export const kitchenApplied: Event<{ bakerId: string }> = { name: 'kitchen applied' };
