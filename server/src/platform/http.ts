import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { LIMITS } from '@homebaker/domain';
import type { Problem } from '@homebaker/domain/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { API_PREFIX } from './api';
import type { Context } from './context';
import { isDatabaseAway } from './database';
import { ApiError, busy } from './errors';
import { addSecurityHeaders } from './headers';
import { countRequest } from './rateLimit';

const RETRY_AFTER_SECONDS: Record<number, number> = { 429: 60, 503: 5 };

function refusalFor(thrown: FastifyError): [status: number, problem: Problem] | undefined {
  const error = isDatabaseAway(thrown) ? busy() : thrown;
  if (error instanceof ApiError) {
    return [error.status, { code: error.code, message: error.message, fields: error.fields }];
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation
      .slice(0, 20)
      .map(({ instancePath, message = '' }): [string, string] => [
        instancePath.slice(1).replaceAll('/', '.'),
        message,
      ]);
    return [
      400,
      { code: 'invalid', message: faults[0]?.[1] ?? '', fields: Object.fromEntries(faults.reverse()) },
    ];
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return [
      413,
      { code: 'too_large', message: `A request may hold at most ${LIMITS.jsonBodyBytes / 1000} kB.` },
    ];
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? [status, { code: 'bad_request', message: error.message }] : undefined;
}

/** Compiling every route's schemas would slow the start. */
function builtOnFirstUse<Result>(build: () => (data: unknown) => Result): (data: unknown) => Result {
  let built: ((data: unknown) => Result) | undefined;
  return data => (built ??= build())(data);
}

const DRAIN_MS = 20_000;

/** A connection that was busy when closing began would otherwise be kept alive for another minute. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', done => {
    const idle = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    const all = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    app.server.once('close', () => [idle, all].forEach(clearTimeout));
    done();
  });
}

export async function createHttpServer(ctx: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = ctx.log;

  function sendError(error: FastifyError, reply: FastifyReply): void {
    const refusal = refusalFor(error);
    // A client that leaves before its answer is sent is no fault of ours.
    const hasLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
    if (!refusal && !hasLeft) {
      ctx.log.error(
        { err: error, route: reply.request.routeOptions.url, userId: reply.request.viewer?.id },
        'request failed',
      );
    }
    const [status, problem] = refusal ?? [
      500,
      { code: 'server_error', message: 'Something went wrong on our side. Please try again.' },
    ];
    if (status in RETRY_AFTER_SECONDS) {
      reply.header('retry-after', RETRY_AFTER_SECONDS[status]);
    }
    void reply.code(status).type('application/json').header('cache-control', 'no-store').send(problem);
  }

  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the address and query, which name people and places.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: ctx.config.TRUSTED_PROXIES ?? false,
    // Long enough for a 10 MB photo on a poor network.
    requestTimeout: 300_000,
    forceCloseConnections: 'idle',
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: (error, _request, reply) => sendError(error, reply),
  });
  app.decorateRequest('viewer', null);
  app.setValidatorCompiler<z.ZodType>(route =>
    builtOnFirstUse(() => validatorCompiler({ ...route, schema: z.compile(route.schema) })),
  );
  // Parsing drops every field that the contract does not name, so a row cannot leak by accident.
  app.setSerializerCompiler<z.ZodType>(({ schema }) =>
    builtOnFirstUse(() => {
      const compiled = z.compile(schema);
      return data => JSON.stringify(compiled.parse(data));
    }),
  );
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(error, reply));

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-server-time', ctx.clock.now().getTime());
    done();
  });
  drainOnClose(app);
  addSecurityHeaders(app, ctx.config.PUBLIC_URL);
  // After the route's own check, which finds the account.
  app.addHook('preParsing', (request, _reply, payload, done) => {
    countRequest(ctx, request.viewer?.id, request.ip);
    done(null, payload);
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 4 } },
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, viewer } = request;
    const ms = Math.round(reply.elapsedTime);
    ctx.log[method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info'](
      { method, route: routeOptions.url, status: reply.statusCode, ms, userId: viewer?.id },
      'request',
    );
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Homebaker', version: '1' },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    hideUntagged: false,
    transform: document =>
      document.url.startsWith(API_PREFIX)
        ? jsonSchemaTransform(document)
        : { url: document.url, schema: { hide: true } },
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { summary: 'This description', security: [] } }, () =>
    app.swagger(),
  );
  return app;
}
