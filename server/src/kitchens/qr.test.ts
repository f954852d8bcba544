import { openBakery } from '@homebaker/sandbox/testing';
import sharp from 'sharp';
import { encode } from 'uqr';
import { expect, test } from 'vitest';

test('the QR picture holds the shop’s address in sharp black and white squares', async () => {
  const baker = await (await openBakery()).baker();
  const { data: squares, size } = encode((await baker.get('/kitchen')).body.shopUrl, { ecc: 'M', border: 4 });
  const picture = sharp((await baker.get('/kitchen/qr')).body).greyscale();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const squareOf = pixel => Math.floor((pixel * size) / info.width);
  const expected = data.map((_, at) =>
    squares[squareOf(Math.floor(at / info.width))][squareOf(at % info.width)] ? 0 : 255,
  );
  expect(info.width).toBeGreaterThan(800);
  expect(data.equals(expected)).toBe(true);
});
