import { rmSync } from 'node:fs';
import { startDemo } from './support/demo';
import { expect, newEmail, test } from './support/fixtures';

test('an order outlives kill -9, and a second demo or a busy port stops with a clear message', async ({
  demo,
  paidOrder,
  apiAs,
}, { outputDir }) => {
  const email = newEmail();
  const order = await paidOrder(email);
  const call = await apiAs(email);

  await expect(startDemo({ folder: demo.folder })).rejects.toThrow(/^Another Homebaker is already using/);
  await expect(startDemo({ port: demo.port, folder: outputDir, args: ['--empty'] })).rejects.toThrow(
    /^Port \d+ is already in use/,
  );
  rmSync(outputDir, { recursive: true });

  await demo.kill();
  const again = await startDemo({ folder: demo.folder, port: demo.port });
  try {
    expect(await call(`GET /orders/${order.id}`)).toMatchObject({
      status: 'placed',
      pickupCode: order.pickupCode,
    });
  } finally {
    await again.kill();
  }
});
