import type { Context } from '../platform/context';
import { keyedHash } from '../platform/secrets';

/** Derived, so that Checkout can show it before the order exists. */
export function pickupCodeFor(ctx: Context, buyerId: string, idempotencyKey: string): string {
  const digest = keyedHash(ctx, `pickup:${buyerId}:${idempotencyKey}`);
  return String(digest.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}
