import { createHmac } from 'node:crypto';
import { after, MINUTE_MS } from '@homebaker/domain';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { API_PREFIX, type Api } from './api';
import type { Context } from './context';
import { ApiError, notFound } from './errors';

interface Ticket {
  path: string;
  fileName: string;
  authorization: string;
}

/** A phone saves files through its browser, which has no session. A sealed ticket repeats one request for it. */
export function serveDownloads(api: Api, ctx: Context): void {
  const key = createHmac('sha256', ctx.config.SESSION_SECRET).update('downloads').digest();

  api.route('POST /downloads', async ({ body, request }) => {
    const ticket = await new EncryptJWT({ ...body, authorization: request.headers.authorization })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .setExpirationTime(after(ctx.clock.now(), MINUTE_MS))
      .encrypt(key);
    return { url: `${ctx.config.PUBLIC_URL}${API_PREFIX}/downloads?ticket=${ticket}` };
  });

  api.route('GET /downloads', async ({ query, request, reply }) => {
    const { payload } = await jwtDecrypt<Ticket>(query.ticket, key, { currentDate: ctx.clock.now() }).catch(
      () => {
        throw new ApiError(410, 'expired', 'This link has expired. Start the download again in the app.');
      },
    );
    const file = await api.app.inject({
      url: API_PREFIX + payload.path,
      headers: { authorization: payload.authorization },
      remoteAddress: request.ip,
      payloadAsStream: true,
    });
    if (file.statusCode !== 200) {
      throw notFound('file');
    }
    reply.header('content-disposition', `attachment; filename="${payload.fileName}"`);
    return file.stream();
  });
}
