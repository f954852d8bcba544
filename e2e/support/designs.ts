import { HOUR_MS, inZone } from '@homebaker/domain';
import { button, expect, words } from './fixtures';

export const radio = (page, group, name) =>
  page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name, exact: true });
export const openStep = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

export const inHours = hours =>
  inZone(Date.now() + hours * HOUR_MS, 'Africa/Lagos').format('YYYY-MM-DDTHH:00');

/** From any step of the studio. Its date is near enough for baking to be open. Gives the design's id. */
export async function sendDesign(page, { budget = '' } = {}) {
  await openStep(page, 'Send');
  await field(page, 'Needed by').fill(inHours(44));
  await field(page, 'Your budget').fill(budget);
  await button(page, 'Send to 5 bakers').click();
  await expect(words(page, 'Bakers asked')).toBeVisible();
  return page.url().split('/').at(-1);
}

export async function writeQuote(baker, price) {
  await button(baker, 'Write a quote').click();
  await field(baker, 'Price').fill(price);
  await button(baker, 'Send quote').click();
  await expect(button(baker, 'Revise quote')).toBeVisible();
}

export async function acceptQuote(page, kitchenName) {
  await button(page, `Choose ${kitchenName}`).click();
  await button(page, 'Accept and check out').click();
  await page.waitForURL(/checkout/);
}

export const answerOf = (page, kitchenName) =>
  page.getByTestId('asked-baker').filter({ hasText: kitchenName });

/** How many of the reference photos on screen have really loaded. */
export const loadedPhotos = page =>
  page
    .getByRole('button', { name: /^Open photo/ })
    .locator('img')
    .evaluateAll(images => images.filter(image => image.naturalWidth > 0).length);
