import { readText, TEXT_LIMITS } from '@homebaker/domain';
import type { ResponseOf } from '@homebaker/domain/contract';
import { z } from 'zod';
import { baseUrl } from '../platform/config';
import { perServer, type Context } from '../platform/context';
import { keysAt, verifyIdToken, type Issuer, type ProvedIdentity } from './idTokens';

/** Without a web client id there is no Google sign-in: Android's tokens are issued to it too. */
export const googleSettings = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string().min(1).optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().min(1).optional(),
  GOOGLE_KEYS_URL: baseUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_AUTHORIZE_URL: baseUrl.default('https://accounts.google.com/o/oauth2/v2/auth'),
});

export function publicGoogleSettings(ctx: Context): ResponseOf<'GET /settings'>['googleSignIn'] {
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_AUTHORIZE_URL: authorizeUrl } = googleSettings.parse(
    ctx.env,
  );
  return webClientId ? { webClientId, authorizeUrl } : null;
}

const issuerOf = perServer((ctx): Issuer => {
  const { GOOGLE_KEYS_URL, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = googleSettings.parse(ctx.env);
  return {
    name: 'Google',
    keys: keysAt('Google', GOOGLE_KEYS_URL),
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: [GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID].filter(id => id !== undefined),
  };
});

export async function verifyGoogleToken(ctx: Context, token: string): Promise<ProvedIdentity> {
  const { claims, subject, email, ownsEmail } = await verifyIdToken(ctx, issuerOf(ctx), token);
  // Google checked any other address only once, and it may have changed hands since.
  const isHostedByGoogle = Boolean(claims.hd ?? email?.endsWith('@gmail.com'));
  const name = readText(String(claims.name ?? ''), TEXT_LIMITS.name);
  return { subject, email, ownsEmail: ownsEmail && isHostedByGoogle, name: name.ok ? name.value : undefined };
}
