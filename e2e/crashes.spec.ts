import { button, expect, newEmail, test, words, YABA } from './support/fixtures';

/** Gives the built app a Bugsnag key, and sends its reports to the list that is returned. */
async function catchCrashReports(context, origin) {
  const reports = [];
  await context.route(
    url => url.origin !== origin,
    route => route.abort(),
  );
  await context.route(`${origin}/assets/*.js`, async route => {
    const body = (await (await route.fetch()).text())
      .replace(/bugsnagApiKey:(``|"")/, `bugsnagApiKey:"${'0'.repeat(32)}"`)
      .replaceAll(/https:\/\/(notify|sessions)\.bugsnag[a-z.]+/g, `${origin}/bugsnag`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await context.route(`${origin}/bugsnag`, route => {
    reports.push(route.request().postDataJSON());
    return route.fulfill({ status: 202 });
  });
  return reports;
}

test('a crash on the web tells Bugsnag her id and nothing else of hers', async ({
  context,
  demo,
  openAs,
  apiAs,
}) => {
  const reports = await catchCrashReports(context, demo.url);
  const email = newEmail();
  const { id } = await (await apiAs(email))('GET /me');
  const page = await openAs(email, '/search?from=private-link');
  await page.getByRole('searchbox').fill('red velvet');
  await expect(page.getByTestId('result').first()).toContainText('Red velvet');
  await page.route(/api\/v1\/orders/, route => route.fulfill({ json: { items: [null] } }));
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(words(page, 'That did not come out right')).toBeVisible();
  await expect(button(page, 'Back to Home')).toBeVisible();

  const secrets = [email, '+2348031234567', '12 Herbert Macaulay Way'];
  await page.evaluate(
    quoted => {
      history.replaceState(null, '', '/orders/private-path?q=private-query#private-token');
      console.error(quoted);
      setTimeout(() => {
        throw new TypeError(`Cannot read ${quoted}`);
      });
      void Promise.reject(new Error(quoted));
      void Promise.reject({ kind: 'invalid', message: quoted, fields: { line: quoted } });
      void Promise.reject(quoted);
    },
    secrets.map(secret => `'${secret}'`).join(' '),
  );
  await expect.poll(() => reports.length).toBe(5);

  const events = reports.flatMap(report => report.events);
  expect(events.map(event => event.user)).toEqual(events.map(() => ({ id })));
  expect(events[0].exceptions).toMatchObject([{ errorClass: 'TypeError' }]);
  // Without this word, Bugsnag records the address that a report came from.
  expect(events.map(event => event.request)).toEqual(events.map(() => ({ clientIp: '[REDACTED]' })));
  expect(events.filter(event => 'id' in event.device)).toEqual([]);
  for (const secret of [...secrets, 'velvet', 'private-', String(YABA.lat), '/api/v1', 'eyJ']) {
    expect(JSON.stringify(reports)).not.toContain(secret);
  }
});
