import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@homebaker/domain';
import type { Photo } from '@homebaker/domain/contract';
import { API_PREFIX } from '../platform/api';
import type { Context } from '../platform/context';
import { keyedHash } from '../platform/secrets';

/** A path stays the same within one window, so that phones can cache it, and works until the next one ends. */
const WINDOW_MS = 12 * HOUR_MS;

const signatureOf = (ctx: Context, id: string, until: number | string): string =>
  keyedHash(ctx, `photo:${id}:${until}`).toString('base64url');

const photoAt = (id: string, query = ''): Photo => ({
  id,
  cardUrl: `${API_PREFIX}/media/${id}/card${query}`,
  fullUrl: `${API_PREFIX}/media/${id}/full${query}`,
});

export const signedPhoto = (ctx: Context, id: string, untilMs: number): Photo =>
  photoAt(id, `?until=${untilMs}&signature=${signatureOf(ctx, id, untilMs)}`);

/** Whoever holds these paths can see the photos for up to a day, so check the viewer first. */
export function photosOf(ctx: Context, photoIds: readonly string[]): Photo[] {
  const untilMs = (Math.floor(ctx.clock.now().getTime() / WINDOW_MS) + 2) * WINDOW_MS;
  return photoIds.map(id => signedPhoto(ctx, id, untilMs));
}

/** Lasting paths, which work only for photos that were claimed as public. */
export const publicPhotosOf = (photoIds: readonly string[]): Photo[] => photoIds.map(id => photoAt(id));

export function isSigned(
  ctx: Context,
  id: string,
  { until = '', signature = '' }: { until?: string; signature?: string },
): boolean {
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureOf(ctx, id, until))];
  return (
    Number(until) > ctx.clock.now().getTime() &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}
