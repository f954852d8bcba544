import { after, DAY_MS } from '@homebaker/domain';
import type { Feature, Sweep } from '../platform/feature';
import { appleSettings } from '../providers/apple';
import { googleSettings } from '../providers/google';
import { personalData, revokeApple } from './personalData';
import { profileRoutes } from './profileRoutes';
import { signInRoutes } from './signInRoutes';

export { sendCode, spendCode } from './emailCodes';
export { mustUnlinkApple } from './personalData';
export { authenticate, startSession } from './sessions';
export { userIdFor } from './users';

const forgetExpired: Sweep = {
  name: 'forget expired sign-ins',
  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('signInNonces').where('expiresAt', '<=', now).execute();
    // Kept for a day, since the limits on sending count them.
    await db.deleteFrom('emailCodes').where('expiresAt', '<=', after(now, -DAY_MS)).execute();
  },
};

export const accounts: Feature = {
  settings: [googleSettings, appleSettings],
  jobs: [revokeApple],
  sweeps: [forgetExpired],
  personalData,
  async routes(api, ctx) {
    await signInRoutes(api, ctx);
    profileRoutes(api, ctx);
  },
};
