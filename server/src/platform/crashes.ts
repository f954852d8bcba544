import { scrubCrashReport } from '@homebaker/domain';
import { z } from 'zod';
import { baseUrl, type Env } from './config';

export const crashSettings = z.object({
  BUGSNAG_API_KEY: z
    .string()
    .regex(/^[\da-f]{32}$/i, 'must be 32 hexadecimal digits')
    .optional(),
  BUGSNAG_URL: baseUrl.default('https://notify.bugsnag.com'),
});

export type ReportCrash = (error: Error, userId?: string, route?: string) => void;

// Without a user id, Bugsnag would use the sender's IP address.
const NOBODY = 'server';

export async function startCrashReports(env: Env): Promise<ReportCrash> {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_URL } = crashSettings.parse(env);
  if (!apiKey) {
    return () => {};
  }
  const { default: bugsnag } = await import('@bugsnag/node');
  const client = bugsnag.createClient({
    apiKey,
    endpoints: { notify: BUGSNAG_URL, sessions: BUGSNAG_URL },
    user: { id: NOBODY },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    sendCode: false,
    logger: null,
    onError: scrubCrashReport,
  });
  return (error, userId = NOBODY, route) =>
    client.notify(error, event => {
      event.setUser(userId);
      event.context = route;
    });
}
