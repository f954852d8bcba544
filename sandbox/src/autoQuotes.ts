import type { Host, StandIn } from './host';

export async function addAutoQuotes(_host: Host): Promise<StandIn> {
  return {};
}
