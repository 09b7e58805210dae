import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import sharp from 'sharp';
import {signatureSchema} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {hasSignatureStroke} from '@frondlet/core/rentals';
import {
  appendStroke,
  parseStrokes,
  renderSignaturePng,
} from '@frondlet/core/signatures';

test('appendStroke keeps each stroke as a subpath and clamps it to the view box', () => {
  const svgPath = [
    [
      {x: -20, y: 150},
      {x: 300, y: 150},
      {x: 700, y: 150},
    ],
    [{x: 40.26, y: 30}],
  ].reduce(appendStroke, '');
  expect(svgPath).toBe('M0 150L600 150M40.3 30L40.3 30');
});

test('appendStroke simplifies 40 long strokes to fit signaturePathLength and drops none', () => {
  const strokes = Array.from({length: 40}, (_stroke, strokeIndex) =>
    Array.from({length: 500}, (_point, index) => ({
      x: 50 + index,
      y: 50 + strokeIndex * 5 + 30 * Math.sin(index / 8),
    })),
  );
  const svgPath = strokes.reduce(appendStroke, '');
  expect(svgPath.length).toBeLessThanOrEqual(LIMITS.signaturePathLength);
  expect(parseStrokes(svgPath)).toHaveLength(40);
});

test('appendStroke returns a valid svgPath for arbitrary strokes', () => {
  const coordinate = fc.double({min: -100, max: 700, noNaN: true});
  const stroke = fc.array(fc.record({x: coordinate, y: coordinate}), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.array(stroke, {minLength: 1}), strokes => {
      const svgPath = strokes.reduce(appendStroke, '');
      expect(signatureSchema.shape.svgPath.parse(svgPath)).toBe(svgPath);
      expect(hasSignatureStroke(svgPath)).toBe(true);
    }),
    {seed: 7, numRuns: 25},
  );
});

test('renderSignaturePng returns a 600x300 PNG with ink on the strokes only', async () => {
  const png = renderSignaturePng(
    'M0 50L600 50M100 200L200 300M400 200L400 200',
  );
  const {data, info} = await sharp(png)
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const getLuminance = (x: number, y: number) => data[y * info.width + x];
  expect(info).toMatchObject({width: 600, height: 300});
  expect([
    getLuminance(0, 50),
    getLuminance(599, 50),
    getLuminance(150, 250),
    getLuminance(400, 200),
  ]).toEqual([0, 0, 0, 0]);
  expect([getLuminance(350, 125), getLuminance(300, 55)]).toEqual([255, 255]);
});
