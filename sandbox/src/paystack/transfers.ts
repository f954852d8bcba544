import type { Host, StandIn } from '../host';
import type { PaystackAccount } from './account';

export async function startTransfers(_host: Host, _account: PaystackAccount): Promise<StandIn> {
  return {};
}
