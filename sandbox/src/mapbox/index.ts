import type { Host, StandIn } from '../host';

export async function startMapbox(_host: Host): Promise<StandIn> {
  return {};
}
