import type { BakerStatus } from '@homebaker/domain';
import type { Event } from '../platform/jobs';

export interface KitchenStatusChange {
  bakerId: string;
  status: BakerStatus;
}

export const kitchenStatusChanged: Event<KitchenStatusChange> = { name: 'kitchen status changed' };
