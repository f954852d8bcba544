import { button, expect, YABA } from './fixtures';

/** Puts 1 kg of Chocolate fudge from Ada's Oven in a new tab's cart, and opens Checkout. */
export async function openCheckout({ openAs, request }, email) {
  const { rows } = await (
    await request.get('/api/v1/home', { params: { lat: YABA.lat, lng: YABA.lng } })
  ).json();
  expect(rows.length).toBeGreaterThan(0);
  const page = await openAs(email);
  await button(page, /Chocolate fudge/)
    .first()
    .click();
  await page.getByRole('radio', { name: /Ada’s Oven/ }).click();
  await button(page, /^Add/).click();
  await button(page, /^Checkout/).click();
  await expect(button(page, /^Pay ₦/)).toBeEnabled();
  return page;
}
