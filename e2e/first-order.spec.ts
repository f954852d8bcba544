import { button, expect, newEmail, snap, test, words } from './support/fixtures';

test('a 2.5 kg cake goes from sign-in to completed', async ({ page, openAs }) => {
  await page.goto('/');
  await button(page, 'Use Yaba, Lagos').click();
  await expect(button(page, /Chocolate fudge/)).toBeVisible();
  await snap(page, 'home');
  await button(page, /Chocolate fudge/).click();
  for (let step = 0; step < 3; step++) {
    await button(page, 'More weight').click();
  }
  await page.getByLabel('Message on the cake').fill('Happy 60th, Mum');
  await button(page, /Flavour/).click();
  await words(page, 'Milk chocolate').waitFor();
  await page.waitForTimeout(500);
  await snap(page, 'product');
  await words(page, 'Milk chocolate').click();
  await page.getByRole('radio', { name: /Ada’s Oven/ }).click();
  await button(page, /^Add/).click();
  await page.getByLabel('E-mail').fill(newEmail());
  await button(page, 'Send me a code').click();
  await button(page, 'Use the demo’s code').click();
  await button(page, /^Pay/).waitFor();
  await snap(page, 'checkout');
  await button(page, /^Pay/).click();
  await button(page, 'Pay').click();
  const code = await page.getByTestId('pickup-code').innerText();

  const baker = await openAs('ada@example.com', '/kitchen');
  await baker.context().setOffline(true);
  await baker.context().setOffline(false);
  await button(baker, 'Accept').waitFor();
  await baker.context().setOffline(true);
  await button(baker, 'Accept').click();
  await baker.waitForTimeout(1000);
  await snap(baker, 'offline');
  await baker.context().setOffline(false);
  await button(baker, 'Retry').click();
  for (const step of ['Start baking', 'Mark ready', 'Picked up']) {
    await button(baker, step).click();
  }
  await baker.getByRole('textbox', { name: 'Pick-up code' }).fill(code);
  await baker.waitForTimeout(500);
  await snap(baker, 'baker');
  await button(baker, 'Complete order').click();
  await expect(words(page, 'Completed').first()).toBeVisible();
});
