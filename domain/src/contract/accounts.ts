import { z } from 'zod';
import { BAKER_STATUSES } from '../eligibility';
import { TEXT_LIMITS } from '../limits';
import { email, requiredText, sixDigitCode } from './fields';
import type { Routes } from './route';

export const account = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  role: z.enum(['buyer', 'baker', 'operator']),
  kitchen: z.object({ id: z.string(), name: z.string(), status: z.enum(BAKER_STATUSES) }).nullable(),
});
export type Account = z.output<typeof account>;

export const session = z.object({ token: z.string(), account });
export type Session = z.output<typeof session>;

export const accountRoutes = {
  'POST /auth/email': {
    summary: 'With an address, mails a code; with the code too, returns a session',
    access: 'public',
    body: z.object({ email, code: sixDigitCode.optional() }),
    response: z.object({ session: session.nullable() }),
  },
  'POST /auth/sign-out': { summary: 'Ends this session', access: 'user' },
  'GET /me': { summary: 'The signed-in account', access: 'user', response: account },
  'PATCH /me': {
    summary: 'Changes the profile',
    access: 'user',
    body: z.object({ name: requiredText(TEXT_LIMITS.name) }),
    response: account,
  },
} as const satisfies Routes;
