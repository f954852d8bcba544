import type { Host, StandIn } from './host';

export async function addAutoBakers(_host: Host): Promise<StandIn> {
  return {};
}
