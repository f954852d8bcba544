import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import type { Host } from '../host';
import { ISSUERS } from './tokens';

const TEAM_ID = 'DEMOTEAM01';

type Form = { Body: Record<string, string | undefined> };

export interface AppleGrants {
  /** A single-use authorization code. */
  newCode(): string;
  /** The refresh tokens that have not been revoked. */
  live: Set<string>;
  env: Record<string, string>;
}

export function addAppleGrants({ app, clock }: Host): AppleGrants {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Set<string>();
  const live = new Set<string>();

  async function preHandler({ body }: FastifyRequest<Form>, reply: FastifyReply): Promise<void> {
    await jwtVerify(body.client_secret ?? '', publicKey, {
      issuer: TEAM_ID,
      audience: ISSUERS.apple,
      subject: body.client_id,
      currentDate: clock.now(),
    }).catch(() => reply.code(400).send({ error: 'invalid_client' }));
  }

  app.post<Form>('/sandbox/apple/auth/token', { preHandler }, ({ body }, reply) => {
    if (!codes.delete(body.code ?? '')) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const token = randomUUID();
    live.add(token);
    return { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600, refresh_token: token };
  });
  app.post<Form>('/sandbox/apple/auth/revoke', { preHandler }, ({ body }, reply) => {
    live.delete(body.token ?? '');
    return reply.send();
  });

  return {
    live,
    newCode() {
      const code = randomUUID();
      codes.add(code);
      return code;
    },
    env: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'DEMOKEY001',
      APPLE_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    },
  };
}
