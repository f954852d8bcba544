import { addClockControl } from './clock';
import type { Host } from './host';
import { startMail } from './mail';
import { startPaystack } from './paystack';
import { addPeople } from './people';

/** In the order of their panels on the `/sandbox` page. */
export async function startStandIns(host: Host, advance: (ms: number) => void) {
  const paystack = startPaystack(host);
  return {
    people: addPeople(host),
    time: addClockControl(host, advance),
    mail: await startMail(host),
    paystack,
  };
}
