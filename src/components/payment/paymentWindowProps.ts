export interface PaymentWindowProps {
  page: { orderId: string; authorizationUrl: string; returnUrl: string };
  /** However she leaves. Only the server knows whether she paid. */
  onExit(): void;
}
