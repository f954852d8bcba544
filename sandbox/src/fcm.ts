import type { Host, StandIn } from './host';

export async function startFcm(_host: Host): Promise<StandIn> {
  return {};
}
