import { createHash } from 'node:crypto';
import { after, MINUTE_MS } from '@homebaker/domain';
import type { SocialProvider } from '@homebaker/domain/contract';
import {
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JSONWebKeySet,
  type JWTPayload,
} from 'jose';

export const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };
export const WEB_CLIENT_IDS = {
  google: 'demo.apps.googleusercontent.com',
  apple: 'com.example.homebaker.web',
};

const KEY_ID = 'demo';
const VALID_FOR_MS = 10 * MINUTE_MS;

// Made on first use, since an RSA key takes a moment.
let madeKeys: Promise<GenerateKeyPairResult> | undefined;
const keys = (): Promise<GenerateKeyPairResult> => (madeKeys ??= generateKeyPair('RS256'));

export const keySet = async (): Promise<JSONWebKeySet> => ({
  keys: [{ ...(await exportJWK((await keys()).publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig' }],
});

export interface Person extends JWTPayload {
  email: string;
  name?: string;
}

/** Anything more in `person` replaces the usual claim. Apple's token never holds the name. */
export async function signIdToken(
  provider: SocialProvider,
  { name, ...person }: Person,
  now: Date,
): Promise<string> {
  return new SignJWT({
    iss: ISSUERS[provider],
    aud: WEB_CLIENT_IDS[provider],
    sub: createHash('sha256').update(`${provider}:${person.email}`).digest('hex').slice(0, 21),
    iat: Math.floor(now.getTime() / 1000),
    exp: Math.floor(after(now, VALID_FOR_MS).getTime() / 1000),
    ...(provider === 'google'
      ? { name, email_verified: true, hd: 'example.com' }
      : { email_verified: 'true' }),
    ...person,
  })
    .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
    .sign((await keys()).privateKey);
}
