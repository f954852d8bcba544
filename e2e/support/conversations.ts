import { drawingFromCode, drawSvg } from '@homebaker/domain/drawing';
import sharp from 'sharp';
import { button } from './fixtures';

const cakePhoto = () =>
  sharp(Buffer.from(drawSvg(drawingFromCode('cake_round_2_drip_chocolate'))))
    .resize(900)
    .flatten({ background: '#fce6ea' })
    .jpeg()
    .toBuffer();

/** Presses "Add photo" and chooses a file. */
export async function addPhoto(page, bytes) {
  const buffer = bytes ?? (await cakePhoto());
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'cake.jpg', mimeType: 'image/jpeg', buffer });
}

/** Takes a paid pick-up order through to the hand-over, as its baker. */
export async function complete(asBaker, order) {
  for (const action of ['accept', 'start_baking', 'mark_ready', 'hand_over']) {
    await asBaker(`POST /kitchen/orders/${order.id}/steps`, { action, code: order.pickupCode });
  }
}
