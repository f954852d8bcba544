import type { Host, StandIn } from '../host';
import { openAccount, SECRET_KEY, type PaystackAccount } from './account';
import { addCharges, type Charges } from './charges';
import { addRefunds, type Refunds } from './refunds';

export interface PaystackStandIn extends StandIn, PaystackAccount {
  charges: Charges;
  refunds: Refunds;
}

export function startPaystack(host: Host): PaystackStandIn {
  const account = openAccount(host);
  const charges = addCharges(host, account);
  const refunds = addRefunds(host, account, charges);
  return {
    ...account,
    charges,
    refunds,
    env: () => ({ PAYSTACK_URL: `${host.url()}/paystack`, PAYSTACK_SECRET_KEY: SECRET_KEY }),
    tick: refunds.process,
  };
}
