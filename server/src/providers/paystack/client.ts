import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { baseUrl } from '../../platform/config';
import { perServer, type Context } from '../../platform/context';
import { ApiError, ProviderDown } from '../../platform/errors';

export const paystackSettings = z.object({
  PAYSTACK_SECRET_KEY: z.string().regex(/^sk_(test|live)_\w+$/, 'must start with sk_test_ or sk_live_'),
  PAYSTACK_URL: baseUrl.default('https://api.paystack.co'),
});

const settingsOf = perServer(ctx => paystackSettings.parse(ctx.env));

export const paystackMode = (ctx: Context): 'test' | 'live' =>
  settingsOf(ctx).PAYSTACK_SECRET_KEY.startsWith('sk_live_') ? 'live' : 'test';

/** Paystack understood the call and said no, so nothing took effect. */
export class PaystackRefusal extends ApiError {
  constructor(
    readonly httpStatus: number,
    readonly paystackCode: string | undefined,
    readonly reason: string,
  ) {
    super(409, 'paystack_refused', `Paystack says: ${reason}`);
  }
}

// Not fetch, whose web streams cost more than the call itself. Loaded late, to keep it out of the start.
const undiciOf = perServer(() => import('undici'));

const TIMEOUT_MS = 10_000;

const envelope = z.object({
  status: z.boolean(),
  message: z.string().default(''),
  code: z.string().optional(),
  data: z.unknown().optional(),
  meta: z.object({ pageCount: z.coerce.number().optional() }).nullish(),
});

/** Paystack's ids are 64 bits wide, more than a number holds, so long ones are read as text. */
export const parsePaystackJson = (json: string): unknown =>
  JSON.parse(json.replace(/"(id|transaction)":\s*(\d{16,})/g, '"$1":"$2"'));

async function send(
  ctx: Context,
  method: 'GET' | 'POST',
  path: string,
  body?: object,
): Promise<z.output<typeof envelope>> {
  const { PAYSTACK_URL, PAYSTACK_SECRET_KEY } = settingsOf(ctx);
  const { request } = await undiciOf(ctx);
  const { status, reply } = await request(PAYSTACK_URL + path, {
    method,
    headers: {
      authorization: `Bearer ${PAYSTACK_SECRET_KEY}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
    .then(async response => ({
      status: response.statusCode,
      reply: envelope.parse(parsePaystackJson(await response.body.text())),
    }))
    .catch((cause: unknown) => {
      throw new ProviderDown('Paystack', cause);
    });
  if (status >= 500 || status === 429) {
    throw new ProviderDown('Paystack');
  }
  if (!reply.status) {
    throw new PaystackRefusal(status, reply.code, reply.message);
  }
  return reply;
}

/** Throws `PaystackRefusal`, or `ProviderDown` when the outcome is unknown. */
export async function callPaystack<Data>(
  ctx: Context,
  method: 'GET' | 'POST',
  path: string,
  data: z.ZodType<Data>,
  body?: object,
): Promise<Data> {
  return data.parse((await send(ctx, method, path, body)).data);
}

/** Reads a list through all its pages. */
export async function* listPaystack<Item>(
  ctx: Context,
  path: string,
  item: z.ZodType<Item>,
  filters: Record<string, string> = {},
): AsyncGenerator<Item> {
  for (let page = 1, pageCount = 1; page <= pageCount; page++) {
    const reply = await send(
      ctx,
      'GET',
      `${path}?${new URLSearchParams({ ...filters, perPage: '100', page: String(page) })}`,
    );
    pageCount = reply.meta?.pageCount ?? 1;
    yield* z.array(item).parse(reply.data);
  }
}

export function isSignedByPaystack(ctx: Context, body: Buffer, signature: string): boolean {
  const expected = createHmac('sha512', settingsOf(ctx).PAYSTACK_SECRET_KEY).update(body).digest();
  const given = Buffer.from(signature, 'hex');
  return given.length === expected.length && timingSafeEqual(given, expected);
}
