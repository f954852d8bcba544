import { z } from 'zod';
import { perServer, type Context } from '../platform/context';
import { ProviderDown } from '../platform/errors';

export const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user typed can become markup. */
  text: string;
}

const TIMEOUT_MS = 10_000;

const transportOf = perServer(async ctx => {
  // Loaded on first use, to keep it out of the server's start.
  const { createTransport } = await import('nodemailer');
  const { SMTP_URL, MAIL_FROM } = mailSettings.parse(ctx.env);
  return createTransport(
    { url: SMTP_URL, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: MAIL_FROM },
  );
});

export async function sendMail(ctx: Context, mail: Mail): Promise<void> {
  await (await transportOf(ctx)).sendMail(mail).catch((cause: unknown) => {
    throw new ProviderDown('our mail service', cause);
  });
}
