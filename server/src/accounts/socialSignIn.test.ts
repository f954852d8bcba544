import { openBakery } from '@homebaker/sandbox/testing';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

const ADA = { email: 'ada@example.com', name: 'Ada Obi' };

async function open(options) {
  const bakery = await openBakery(options);
  const { identity, mail } = bakery.sandbox;
  async function credentials(provider, claims) {
    const { nonce, hash } = (await bakery.guest.post('/auth/nonce')).body;
    const idToken = await identity.idToken(provider, { ...ADA, nonce: hash, ...claims });
    return { provider, idToken, nonce, name: ADA.name, authorizationCode: identity.appleGrants.newCode() };
  }
  const post = body => bakery.guest.post('/auth/social', body);
  return {
    bakery,
    credentials,
    post,
    signIn: async (provider, claims) => post(await credentials(provider, claims)),
    confirm: (ticket, email = ADA.email) =>
      bakery.guest.post('/auth/email', { email, ticket, code: mail.codeFor(email) }),
  };
}

test.each(['google', 'apple'])(
  '%s makes an account, and finds it again under another address',
  async provider => {
    const { signIn } = await open();
    const { account } = (await signIn(provider, { sub: '17' })).body.session;
    expect(account).toMatchObject(ADA);
    expect((await signIn(provider, { sub: '17', email: 'moved@example.com' })).body.session.account).toEqual(
      account,
    );
  },
);

test.each(['google', 'apple'])(
  'a token that is not %s’s own, for us and current gets 401',
  async provider => {
    const { bakery, credentials, post } = await open();
    const { privateKey } = await generateKeyPair('RS256');
    const remade = async remake => {
      const good = await credentials(provider);
      return { ...good, idToken: await remake(decodeJwt(good.idToken), decodeProtectedHeader(good.idToken)) };
    };
    const bad = [
      await credentials(provider, { exp: bakery.ctx.clock.now().getTime() / 1000 - 1 }),
      await credentials(provider, { exp: undefined }),
      await credentials(provider, { aud: 'another-app' }),
      await credentials(provider, { iss: 'https://example.com' }),
      await remade((claims, header) => new SignJWT(claims).setProtectedHeader(header).sign(privateKey)),
      await remade(claims =>
        new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'new' }).sign(privateKey),
      ),
      await remade(claims => new UnsecuredJWT(claims).encode()),
      await remade(() => 'not a token'),
    ];
    for (const body of bad) {
      expect((await post(body)).status).toBe(401);
    }
    expect(await bakery.rows('users')).toEqual([]);
  },
);

test('Apple’s nonce must be ours, in the token, and unused', async () => {
  const { credentials, post } = await open();
  const [one, other] = [await credentials('apple'), await credentials('apple')];
  for (const nonce of [undefined, 'made up', other.nonce]) {
    expect((await post({ ...one, nonce })).status).toBe(401);
  }
  expect((await post(one)).status).toBe(200);
  expect((await post(one)).status).toBe(401);
});

test('a provider that is not set up is neither offered nor accepted', async () => {
  const { bakery, signIn } = await open({ env: { GOOGLE_WEB_CLIENT_ID: undefined } });
  expect((await bakery.guest.get('/settings')).body).toMatchObject({
    googleSignIn: null,
    minAppVersion: '1.0.0',
  });
  expect((await signIn('google')).status).toBe(401);
});

test('an identity joins an existing account only after the e-mailed code', async () => {
  const { bakery, signIn, confirm } = await open();
  const owner = await bakery.buyer({ email: ADA.email, name: 'Her own name' });
  const { body } = await signIn('google');
  expect(body).toMatchObject({ session: null, confirm: { email: ADA.email } });
  expect(await bakery.rows('identities')).toHaveLength(1);

  await bakery.guest.post('/auth/email', { email: 'other@example.com' });
  expect((await confirm(body.confirm.ticket, 'other@example.com')).status).toBe(400);
  expect((await confirm(`${body.confirm.ticket}x`)).status).toBe(401);

  expect((await confirm(body.confirm.ticket)).body.session.account).toMatchObject({
    id: owner.id,
    name: 'Her own name',
  });
  expect((await signIn('google')).body.session.account.id).toBe(owner.id);
});

test.each([
  ['apple', { email_verified: 'false' }],
  ['google', { email_verified: false }],
  ['google', { hd: undefined }],
])('an address that %s does not vouch for (%o) needs the code', async (provider, claims) => {
  const { bakery, signIn, confirm } = await open();
  const { body } = await signIn(provider, claims);
  expect(await bakery.rows('users')).toEqual([]);
  expect((await confirm(body.confirm.ticket)).body.session.account).toMatchObject(ADA);
});

test('a token without an address asks her for one', async () => {
  const { bakery, signIn, confirm } = await open();
  const { body } = await signIn('apple', { email: undefined });
  expect(body.confirm.email).toBeNull();
  await bakery.guest.post('/auth/email', { email: ADA.email });
  const { account } = (await confirm(body.confirm.ticket)).body.session;
  expect((await signIn('apple', { email: undefined })).body.session.account.id).toBe(account.id);
});

test('an outage of the keys is worth a retry, and a blocked account is refused', async () => {
  const { bakery, signIn } = await open();
  bakery.sandbox.faults.add({ match: 'GET /google', kind: 'down', times: 1 });
  expect((await signIn('google')).body.code).toBe('provider_down');
  expect((await signIn('google')).status).toBe(200);
  await bakery.db.updateTable('users').set({ blockedAt: new Date() }).execute();
  expect((await signIn('google')).body.code).toBe('blocked');
});

test('deleting the account revokes Apple’s grant, through an outage too', async () => {
  const { bakery, signIn } = await open();
  const { faults, identity } = bakery.sandbox;
  faults.add({ match: 'POST /apple/auth/token', kind: 'down', times: 1 });
  const ada = bakery.client((await signIn('apple')).body.session.token);
  expect((await ada.get('/me/deletion')).body.mustUnlinkApple).toBe(true);

  await signIn('apple');
  expect((await ada.get('/me/deletion')).body.mustUnlinkApple).toBe(false);
  expect(identity.appleGrants.live.size).toBe(1);
  faults.add({ match: 'POST /apple/auth/revoke', kind: 'down', times: 1 });
  await ada.delete('/me');
  await bakery.settle();
  expect(identity.appleGrants.live.size).toBe(0);
});

test('a browser is only ever sent back to our own site', async () => {
  const { guest } = await openBakery();
  const back = async state =>
    new URL((await guest.post('/auth/return', { state, id_token: 'a b' })).headers.location);
  expect((await back('abc/checkout?quoteId=1')).href).toBe(
    'http://localhost/checkout?quoteId=1#state=abc%2Fcheckout%3FquoteId%3D1&id_token=a+b',
  );
  for (const state of [
    'abc//example.com',
    'https://example.com',
    '@example.com',
    'abc/\\example.com',
    'a/\r\nb',
  ]) {
    expect((await back(state)).origin).toBe('http://localhost');
  }
});
