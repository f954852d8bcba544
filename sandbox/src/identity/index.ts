import type { Host, StandIn } from '../host';

export async function startIdentity(_host: Host): Promise<StandIn> {
  return {};
}
