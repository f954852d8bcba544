import { useEffect, useEffectEvent } from 'react';
import type { PaymentWindowProps } from './paymentWindowProps';

/** A browser goes to Paystack's page itself, and comes back to the order. */
export function PaymentWindow({ page: { orderId, authorizationUrl }, onExit }: PaymentWindowProps) {
  const cameBack = useEffectEvent((event: PageTransitionEvent) => event.persisted && onExit());
  useEffect(() => {
    const listener = (event: PageTransitionEvent): void => void cameBack(event);
    window.addEventListener('pageshow', listener);
    // So that Back leads to the order, and not to a checkout that is over.
    window.history.replaceState(window.history.state, '', `/orders/${orderId}`);
    window.location.assign(authorizationUrl);
    return () => window.removeEventListener('pageshow', listener);
  }, [orderId, authorizationUrl]);
  return null;
}
