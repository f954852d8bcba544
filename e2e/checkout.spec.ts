import { expectAccessible } from './support/accessibility';
import { choice, openCheckout, payButton } from './support/checkout';
import { button, expect, newEmail, snap, test, words, YABA } from './support/fixtures';

// Far from Lagos, so that a time read from the browser's own clocks would be a day out.
test.use({ timezoneId: 'America/Chicago' });

test('a surprise gift is delivered on a far date, after the map fails and the card is declined', async ({
  openAs,
  apiAs,
  request,
}) => {
  const email = newEmail();
  const call = await apiAs(email);
  await call('POST /addresses', {
    label: 'Mum',
    line: '4 Herbert Macaulay Way',
    lat: YABA.lat,
    lng: YABA.lng,
  });
  const { page } = await openCheckout({ openAs, request }, email);
  await snap(page, 'checkout-pickup');

  await request.post('/sandbox/faults', { data: { match: 'GET /mapbox/directions', kind: 'down' } });
  await page.getByRole('switch', { name: /This is a gift/ }).click();
  await expect(words(page, 'This gift is for pick-up in Yaba')).toBeVisible();
  await button(page, 'Deliver it').click();
  await button(page, 'Choose the delivery address').click();
  await choice(page.getByRole('dialog'), /Mum/).click();
  await expect(words(page, 'We could not work out the delivery fee')).toBeVisible();
  await expect(button(page, 'Pay')).toBeDisabled();
  await snap(page, 'checkout-no-fee');
  await request.delete('/sandbox/faults');
  await button(page, 'Retry').click();

  await button(page, 'Another date').click();
  await button(page, 'Next month').click();
  await button(page, 'Next month').click();
  await snap(page, 'checkout-calendar');
  await button(page, /day 15 /).click();
  await expect(words(page, /^Delivery · .*15 /)).toBeVisible();
  await expect(payButton(page)).toBeEnabled();
  await choice(page, '00:00').click();
  await page.getByLabel('Recipient’s name').fill('Mama Tolu');
  await page.getByLabel('Recipient’s phone').fill('0913');
  await page.getByLabel('Gift note').fill('Ẹ kú ọjọ́ ìbí 🎂');
  await page.getByRole('switch', { name: /surprise/ }).click();
  await expect(words(page, 'Needed for a surprise')).toBeVisible();
  await payButton(page).click();
  await expect(words(page, 'Enter a full phone number')).toBeVisible();
  await expect(words(page, 'the baker can call you first')).toBeVisible();
  await snap(page, 'checkout-gift');
  await expectAccessible(page);
  await page.getByLabel('Recipient’s phone').fill('0913 123 4567');
  await page.getByLabel('Your phone').fill('0803 111 2223');
  await words(page, /After that it cannot be cancelled/).scrollIntoViewIfNeeded();
  await snap(page, 'checkout-totals');
  await payButton(page).click();

  await button(page, 'Decline').click();
  await button(page, 'Close').click();
  await expect(words(page, 'That payment was declined')).toBeVisible();
  await snap(page, 'payment-declined');
  await button(page, 'Change method').click();
  await choice(page, 'Bank transfer').click();
  await button(page, 'Leave it in progress').click();
  await button(page, 'Close').click();
  await expect(words(page, 'Your payment is in progress')).toBeVisible();
  await payButton(page).click();
  await button(page, 'Pay').click();
  await page.waitForURL(/\/orders\/[\w-]+$/);

  const [{ id }, ...others] = (await call('GET /orders')).items;
  const order = await call(`GET /orders/${id}`);
  expect(others).toEqual([]);
  expect(order).toMatchObject({
    status: 'placed',
    fulfilment: 'delivery',
    paidBy: 'bank_transfer',
    giftNote: 'Ẹ kú ọjọ́ ìbí 🎂',
    isSurprise: true,
  });
  expect(order.slotStart).toMatch(/-14T23:00/);
  await expect(words(page, / 15 \w+.*, 00:00–01:00/)).toBeVisible();
  await expect(words(page, 'Mama Tolu · +2349131234567')).toBeVisible();
  const baker = await openAs('ada@example.com', `/kitchen/orders/${id}`);
  await expect(words(baker, / 15 \w+.*, 00:00–01:00/).first()).toBeVisible();
  await page.goto('/checkout');
  await expect(words(page, 'Your cart is empty')).toBeVisible();
});

test('a new price and a lost time are put to her before anything is charged', async ({
  openAs,
  apiAs,
  request,
  paidOrder,
}) => {
  const email = newEmail();
  const { page, product, offer } = await openCheckout({ openAs, request }, email);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await choice(page, 'Tomorrow').click();
  await choice(page, '18:00').click();
  await (
    await apiAs('ada@example.com')
  )(`PUT /kitchen/listings/${product.id}`, {
    priceMinor: 3_500_000,
    allergens: offer.allergens ?? ['milk'],
    photoIds: [],
  });
  await payButton(page).click();
  await expect(words(page, /Chocolate fudge, 2\skg was ₦[\d,.]+ and is now ₦70,000.00/)).toBeVisible();
  await snap(page, 'checkout-new-price');

  const tomorrow = new Date(Date.now() + 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Africa/Lagos',
  });
  for (let count = 0; count < 3; count++) {
    await paidOrder(newEmail(), { slotStart: `${tomorrow}T18:00:00+01:00` });
  }
  await button(page, 'Pay ₦70,000.00').click();
  await expect(choice(page, '18:00 Full')).toBeDisabled();
  await expect(payButton(page)).toBeDisabled();
  await snap(page, 'checkout-slot-gone');
  const call = await apiAs(email);
  expect((await call('GET /orders')).items).toEqual([]);
  await choice(page, '19:00').click();
  await payButton(page).click();
  await expect(words(page, 'Demo payment')).toBeVisible();
  await page.goBack();
  await expect(words(page, /Your time is held for/)).toBeVisible();
  await snap(page, 'payment-closed');
  expect((await call('GET /orders')).items).toMatchObject([
    { totalMinor: 7_000_000, status: 'pending_payment' },
  ]);
});

test('a lost reply and a restart give the same order, and a change of mind replaces it', async ({
  openAs,
  apiAs,
  request,
}) => {
  const email = newEmail();
  const call = await apiAs(email);
  const { page } = await openCheckout({ openAs, request }, email);
  const statuses = async () => (await call('GET /orders')).items.map(order => order.status);
  async function payAndLoseReply() {
    await choice(page, 'Tomorrow').click();
    await choice(page, '18:00').click();
    await page.route('**/api/v1/orders', route => route.fetch().then(() => route.abort()), { times: 1 });
    await payButton(page).click();
    await expect(button(page, 'Retry')).toBeVisible();
  }
  await page.getByLabel('Allergy note').fill('No peanuts');
  const code = await page.getByTestId('checkout-code').innerText();
  await payAndLoseReply();
  await page.reload();
  await expect(page.getByLabel('Allergy note')).toHaveValue('No peanuts');
  await payAndLoseReply();
  const [first] = (await call('GET /orders')).items;
  expect([await statuses(), (await call(`GET /orders/${first.id}`)).pickupCode]).toEqual([
    ['pending_payment'],
    code.replace(/\D/g, ''),
  ]);

  await choice(page, '19:00').click();
  await payButton(page).click();
  await button(page, 'Pay').click();
  await expect.poll(statuses).toEqual(['placed', 'cancelled']);
});

test('a refund that needs her bank account asks for it', async ({ openAs, apiAs, request, paidOrder }) => {
  const email = newEmail();
  const order = await paidOrder(email);
  await request.post('/sandbox/payments', { form: { refunds: 'needs-attention' }, maxRedirects: 0 });
  await (
    await apiAs(email)
  )(`POST /orders/${order.id}/cancel`, { expectedRefundMinor: order.totalMinor });
  const page = await openAs(email, `/orders/${order.id}`);
  await button(page, 'Add my bank account').waitFor();
  await snap(page, 'refund-needs-account');
  await button(page, 'Add my bank account').click();
  await button(page, /^Bank:/).click();
  await words(page, 'Guaranty Trust Bank').click();
  await page.getByLabel('Account number').fill('0123 456 789');
  await button(page, 'Check account').click();
  await expect(words(page, /This account belongs to/)).toBeVisible();
  await snap(page, 'refund-account');
  await button(page, 'Send my refund here').click();
  await expect(page.getByTestId('refund')).toContainText('Sent');
  await page.goto('/sandbox');
  await expect(words(page, `Paid out to ${email}`)).toBeVisible();
});
