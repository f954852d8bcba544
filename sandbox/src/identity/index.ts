import type { SocialProvider } from '@homebaker/domain/contract';
import type { Host, StandIn } from '../host';
import { addAppleGrants, type AppleGrants } from './appleGrants';
import { addChooser } from './chooser';
import { keySet, signIdToken, WEB_CLIENT_IDS, type Person } from './tokens';

export interface IdentityStandIn extends StandIn {
  idToken(provider: SocialProvider, person: Person): Promise<string>;
  appleGrants: AppleGrants;
}

/** Google's and Apple's sign-in, with real RS256 tokens. */
export async function startIdentity(host: Host): Promise<IdentityStandIn> {
  const appleGrants = addAppleGrants(host);
  host.app.get('/sandbox/google/certs', keySet);
  host.app.get('/sandbox/apple/auth/keys', keySet);
  addChooser(host, 'google', appleGrants.newCode);
  addChooser(host, 'apple', appleGrants.newCode);
  return {
    appleGrants,
    idToken: (provider, person) => signIdToken(provider, person, host.clock.now()),
    env: () => ({
      GOOGLE_WEB_CLIENT_ID: WEB_CLIENT_IDS.google,
      GOOGLE_KEYS_URL: `${host.url()}/google/certs`,
      GOOGLE_AUTHORIZE_URL: `${host.publicUrl}/sandbox/google/authorize`,
      APPLE_BUNDLE_ID: 'com.example.homebaker',
      APPLE_SERVICES_ID: WEB_CLIENT_IDS.apple,
      APPLE_URL: `${host.url()}/apple`,
      APPLE_AUTHORIZE_URL: `${host.publicUrl}/sandbox/apple/authorize`,
      ...appleGrants.env,
    }),
  };
}
