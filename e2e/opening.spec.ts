import { button, expect, newEmail, test } from './support/fixtures';

test('Home is asked for once, and again only when the network comes back', async ({ openAs, context }) => {
  const page = await openAs(newEmail());
  await expect(button(page, /^See all/)).toHaveCount(6);

  const asked = [];
  page.on('request', request => request.url().includes('/api/v1/home') && asked.push(request));
  await page.reload({ waitUntil: 'networkidle' });
  await expect(button(page, /^See all/)).toHaveCount(6);
  expect(asked).toHaveLength(1);

  await context.setOffline(true);
  await context.setOffline(false);
  await expect.poll(() => asked.length).toBeGreaterThan(1);
});
