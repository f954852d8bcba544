import type { Feature } from '../platform/feature';
import { routes } from './routes';

export { sendCode, spendCode } from './emailCodes';
export { authenticate, startSession } from './sessions';
export { userIdFor } from './users';

export const accounts: Feature = { routes };
