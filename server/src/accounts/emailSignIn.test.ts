import { openBakery } from '@homebaker/sandbox/testing';
import { expect, test } from 'vitest';

const ADA = 'ada@example.com';

async function open(options) {
  const bakery = await openBakery(options);
  const ask = (email = ADA) => bakery.guest.post('/auth/email', { email });
  const enter = (code = bakery.sandbox.mail.codeFor(ADA)) =>
    bakery.guest.post('/auth/email', { email: ADA, code });
  const signIn = async () => (await ask()) && bakery.client((await enter()).body.session.token);
  return { bakery, ask, enter, signIn };
}

test('a code works once, however the address and digits are typed', async () => {
  const { bakery, ask, enter } = await open();
  await ask(' Ada@Example.COM ');
  const code = bakery.sandbox.mail.codeFor(ADA);
  const { body } = await enter(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.session.account).toMatchObject({ email: ADA, name: '', role: 'buyer' });
  expect((await enter(code)).body.fields.code).toMatch(/no longer works/);
});

test('asking for a code gives the same answer for a member, a blocked member and a stranger', async () => {
  const { bakery, ask } = await open();
  const member = await bakery.buyer();
  const blocked = await bakery.buyer();
  await bakery.db.updateTable('users').set({ blockedAt: new Date() }).where('id', '=', blocked.id).execute();
  for (const email of [member.email, blocked.email, ADA]) {
    expect(await ask(email)).toMatchObject({ status: 200, body: { session: null } });
  }
});

test('a code ends after five wrong tries, ten minutes or a newer code', async () => {
  const { bakery, ask, enter } = await open();
  await ask();
  const wrong = bakery.sandbox.mail.codeFor(ADA) === '000000' ? '000001' : '000000';
  const tries = await Promise.all(Array.from({ length: 8 }, () => enter(wrong)));
  expect(tries.filter(({ body }) => /not right/.test(body.message))).toHaveLength(5);
  expect((await enter()).status).toBe(400);

  await ask();
  await bakery.advance({ minutes: 10 });
  expect((await enter()).status).toBe(400);

  await ask();
  const older = bakery.sandbox.mail.codeFor(ADA);
  await ask();
  expect((await enter(older)).status).toBe(400);
  expect((await enter()).status).toBe(200);
});

test('an address gets five codes an hour and twenty a day', async () => {
  const { bakery, ask } = await open();
  for (let hour = 0; hour < 4; hour++) {
    const answers = await Promise.all(Array.from({ length: 7 }, () => ask()));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
    await bakery.advance({ hours: 1 });
  }
  expect(await ask()).toMatchObject({ status: 429, body: { message: expect.stringContaining('a day') } });
  expect((await ask('other@example.com')).status).toBe(200);
  await bakery.advance({ days: 2 });
  expect(await bakery.rows('emailCodes')).toEqual([]);
});

test('a mail outage does not use up her codes', async () => {
  const { bakery, ask } = await open();
  await bakery.sandbox.mail.close();
  for (let attempt = 0; attempt < 6; attempt++) {
    expect((await ask()).body.code).toBe('provider_down');
  }
});

test('a network’s limit is kept in the database, without its address, and lifts by itself', async () => {
  const { bakery, ask } = await open();
  await ask();
  expect(JSON.stringify(await bakery.rows('rateLimits'))).not.toContain('127.0.0.1');
  await bakery.db.updateTable('rateLimits').set({ count: 300 }).execute();
  expect((await ask()).status).toBe(429);
  bakery.sandbox.time.advance(10 * 60_000);
  expect((await ask()).status).toBe(200);
});

test('a blocked account is told so, and its sessions stop working', async () => {
  const { bakery, ask, enter, signIn } = await open();
  const phone = await signIn();
  await bakery.db.updateTable('users').set({ blockedAt: new Date() }).execute();
  expect((await phone.get('/me')).status).toBe(401);
  await ask();
  expect(await enter()).toMatchObject({ status: 403, body: { code: 'blocked' } });
});

test('signing out ends one session, and signing out everywhere ends hers alone', async () => {
  const { bakery, signIn } = await open();
  const devices = [await signIn(), await signIn(), await signIn(), await bakery.buyer()];
  const statuses = () => Promise.all(devices.map(async device => (await device.get('/me')).status));
  await devices[0].post('/auth/sign-out');
  expect(await statuses()).toEqual([401, 200, 200, 200]);
  await devices[1].post('/auth/sign-out-everywhere');
  expect(await statuses()).toEqual([401, 401, 401, 200]);
});

test('a session lasts 30 days from its last renewal', async () => {
  const { bakery, signIn } = await open();
  const first = await signIn();
  await bakery.advance({ days: 29 });
  const renewed = bakery.client((await first.post('/auth/renew')).body.token);
  await bakery.advance({ days: 29 });
  expect((await first.get('/me')).status).toBe(401);
  expect((await renewed.get('/me')).status).toBe(200);
  await bakery.advance({ days: 1 });
  expect((await renewed.post('/auth/renew')).status).toBe(401);
  expect(await bakery.rows('sessions')).toEqual([]);
});

test('the profile takes a phone as people type it, and nothing that it does not offer', async () => {
  const buyer = await (await openBakery()).buyer();
  const saved = await buyer.patch('/me', { name: ' Adaọ́ ', phone: '+234 (0)913-123-4567', isOperator: true });
  expect(saved.body).toMatchObject({ name: 'Adaọ́', phone: '+2349131234567', role: 'buyer' });
  for (const [field, value] of [
    ['phone', '0913'],
    ['name', ' '],
    ['name', 'a\0b'],
  ]) {
    expect((await buyer.patch('/me', { [field]: value })).body.fields).toHaveProperty(field);
  }
  expect((await buyer.patch('/me', {})).body).toEqual(saved.body);
  expect((await buyer.patch('/me', { phone: '' })).body.phone).toBeNull();
});
