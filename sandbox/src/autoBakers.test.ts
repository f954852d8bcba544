import { expect, test } from 'vitest';
import { lagosTime, openBakery } from './testing/bakery.test-kit';

test('once switched on, bakers accept, agree to a new time and finish the order', async () => {
  const bakery = await openBakery();
  const order = await bakery.paidOrder();
  await bakery.advance({ minutes: 1 });
  expect(await bakery.statusOf(order)).toBe('placed');

  await bakery.sandbox.app.inject({
    method: 'PUT',
    url: '/sandbox/switches',
    payload: { bakersAnswer: true },
  });
  const slotStart = lagosTime('2027-02-12 20:00');
  await order.buyer.post(`/orders/${order.id}/slot-change`, { slotStart });
  await bakery.settle();
  const statuses = [];
  for (let minute = 0; minute < 4; minute++) {
    await bakery.advance({ minutes: 1 });
    statuses.push(await bakery.statusOf(order));
  }
  expect(statuses).toEqual(['accepted', 'baking', 'ready', 'completed']);
  expect((await bakery.orderRow(order)).slotStart).toEqual(slotStart);
});
