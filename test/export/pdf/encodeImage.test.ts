import fc from 'fast-check';
import { decodePDFRawStream, PDFContext } from 'pdf-lib';
import { PEN_COLORS } from '../../../src/domain/sketch/stroke';
import { encodeImage, IMAGE_FILTERS, PALETTE } from '../../../src/export/pdf/sketch/encodeImage';

function encodeRow(rgbaPixels) {
  return encodeImage({
    width: rgbaPixels.length,
    height: 1,
    pixels: new Uint8Array(rgbaPixels.flat()),
  });
}

function decodeStream(bytes) {
  const stream = PDFContext.create().stream(bytes, { Filter: IMAGE_FILTERS });
  return Array.from(decodePDFRawStream(stream).decode());
}

it('keeps the opacity of every pixel, whatever the run lengths', () => {
  const run = fc
    .tuple(fc.constantFrom(1, 2, 127, 128, 129, 300), fc.constantFrom(0, 0, 1, 128, 255))
    .map(([length, alpha]) => Array(length).fill(alpha));

  const property = fc.property(fc.array(run), runs => {
    const alphas = [255, ...runs.flat()];
    const image = encodeRow(alphas.map(alpha => [0, 0, 0, alpha]));
    expect(decodeStream(image.alphaStream)).toEqual(alphas);
  });

  fc.assert(property, { seed: 214 });
});

it('gives each pixel the nearest pen color', () => {
  const image = encodeRow([
    [192, 50, 52, 255],
    [0, 85, 255, 3],
    [0, 0, 0, 1],
  ]);

  const colors = decodeStream(image.colorStream).map(paletteIndex => PALETTE[paletteIndex]);

  expect(colors).toEqual([PEN_COLORS.red, PEN_COLORS.blue, PEN_COLORS.black]);
});

it('keeps the color of every pixel, whatever the run lengths', () => {
  const run = fc
    .tuple(fc.constantFrom(1, 2, 127, 128, 129, 300), fc.constantFrom(...PALETTE))
    .map(([length, color]) => Array(length).fill(color));

  const property = fc.property(fc.array(run, { minLength: 1 }), runs => {
    const image = encodeRow(runs.flat().map(color => [...Buffer.from(color.slice(1), 'hex'), 255]));
    expect(decodeStream(image.colorStream).map(index => PALETTE[index])).toEqual(runs.flat());
  });

  fc.assert(property, { seed: 214 });
});
