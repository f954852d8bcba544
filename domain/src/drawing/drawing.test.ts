import { expect, test } from 'vitest';
import { COLOURS, DECORATIONS, DRAWING_KINDS, drawingCode, drawingFromCode, drawSvg, FROSTINGS } from '.';
import { SHAPES } from '..';

const plain = {
  kind: 'cake',
  shape: 'round',
  tiers: 2,
  frosting: 'smooth',
  colours: ['blush'],
  decorations: [],
  backdrop: 1,
};

test.each([
  ['kind', DRAWING_KINDS],
  ['shape', SHAPES],
  ['tiers', [1, 2, 3, 4, 5]],
  ['frosting', FROSTINGS],
  ['colours', COLOURS.map(colour => [colour])],
  ['decorations', [[], ...DECORATIONS.map(decoration => [decoration])]],
])('each choice of %s changes the picture and survives its code', (field, choices) => {
  const drawings = choices.map(choice => ({ ...plain, [field]: choice }));
  expect(new Set(drawings.map(drawing => drawSvg(drawing))).size).toBe(choices.length);
  expect(drawings.map(drawing => drawingFromCode(drawingCode(drawing)))).toEqual(drawings);
});

test('a message stays text', () => {
  expect(drawSvg(plain, { message: 'Tolu & <b>Kemi</b>' })).toContain('Tolu &amp; &lt;b&gt;Kemi&lt;/b&gt;');
});
