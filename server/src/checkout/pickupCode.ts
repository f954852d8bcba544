import { createHmac } from 'node:crypto';
import type { Context } from '../platform/context';

/** Derived, so that Checkout can show it before the order exists. */
export function pickupCodeFor(ctx: Context, buyerId: string, idempotencyKey: string): string {
  const digest = createHmac('sha256', ctx.config.SESSION_SECRET)
    .update(`pickup:${buyerId}:${idempotencyKey}`)
    .digest();
  return String(digest.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}
