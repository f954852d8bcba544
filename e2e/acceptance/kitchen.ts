import { button, expect, newEmail, test, words } from '../support/fixtures';

test('check 9: a wrong pick-up code shows an error, and the right one completes the order', async ({
  openAs,
  apiAs,
  paidOrder,
}) => {
  const email = newEmail();
  const order = await paidOrder(email);
  const asBuyer = await apiAs(email);
  const status = async () => (await asBuyer(`GET /orders/${order.id}`)).status;
  const buyer = await openAs(email, `/orders/${order.id}`);
  const code = await buyer.getByTestId('pickup-code').innerText();
  const baker = await openAs('ada@example.com', `/kitchen/orders/${order.id}`);
  for (const step of ['Accept', 'Start baking', 'Mark ready', 'Picked up']) {
    await button(baker, step).click();
  }

  const field = baker.getByRole('textbox', { name: 'Pick-up code' });
  await field.fill(code.startsWith('111') ? '222222' : '111111');
  await button(baker, 'Complete order').click();
  await expect(words(baker, 'That is not the buyer’s code. 4 tries left.')).toBeVisible();
  expect(await status()).toBe('ready');

  await field.fill(code);
  await button(baker, 'Complete order').click();
  await expect(words(baker, 'You earned')).toBeVisible();
  await expect(words(baker, 'Completed').first()).toBeVisible();
  await expect(words(buyer, 'Your cake was picked up')).toBeVisible();
  expect(await status()).toBe('completed');
});
