import { crc32, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { decodePDFRawStream, PDFDocument, PDFName } from 'pdf-lib';
import { decodePng } from '../../../src/export/pdf/sketch/decodePng';
import { renderSketchPng } from '../support/sampleSketch';
import { createSampleStrokes } from '../support/sampleStrokes';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const SKETCH_PNG = renderSketchPng(createSampleStrokes(1), { x: 0, y: 0, w: 200, h: 100 });

function encodeUint32(value) {
  return Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
}

function createChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Each scanline is a filter type followed by its filtered bytes. */
function createPng({ width, bitDepth, scanlines, colorType = 6 }) {
  const size = [encodeUint32(width), encodeUint32(scanlines.length)];
  return Buffer.concat([
    SIGNATURE,
    createChunk('IHDR', Buffer.concat([...size, Buffer.from([bitDepth, colorType, 0, 0, 0])])),
    createChunk('IDAT', deflateSync(Buffer.from(scanlines.flat(2)))),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Returns the color samples and the alpha samples, in hexadecimal. */
function getDecodedSamples(png) {
  const { pixels } = decodePng(new Uint8Array(png));
  return [
    pixels.filter((_, index) => index % 4 < 3),
    pixels.filter((_, index) => index % 4 === 3),
  ].map(toHex);
}

function toHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

async function getPdfLibSamples(png) {
  const document = await PDFDocument.create();
  const image = await document.embedPng(new Uint8Array(png));
  await image.embed();
  const colorStream = document.context.lookup(image.ref);
  const alphaStream = colorStream.dict.lookup(PDFName.of('SMask'));
  return [colorStream, alphaStream].map(stream => toHex(decodePDFRawStream(stream).decode()));
}

it('decodes the same samples as pdf-lib for a sketch', async () => {
  expect(getDecodedSamples(SKETCH_PNG)).toEqual(await getPdfLibSamples(SKETCH_PNG));
});

it.each([8, 16])('decodes the same samples as pdf-lib for every filter at %i bits', bitDepth => {
  const width = 47;
  const length = (width * 4 * bitDepth) / 8;
  const byte = fc.oneof(fc.constant(0), fc.nat(255));
  const scanline = fc.tuple(fc.nat(4), fc.array(byte, { minLength: length, maxLength: length }));

  const property = fc.asyncProperty(fc.array(scanline, { minLength: 2 }), async scanlines => {
    const png = createPng({ width, bitDepth, scanlines });
    expect(getDecodedSamples(png)).toEqual(await getPdfLibSamples(png));
  });

  return fc.assert(property, { seed: 214, numRuns: 25 });
});

it.each([0, 20, 500, SKETCH_PNG.length - 1])('rejects a PNG truncated to %i bytes', length => {
  expect(() => decodePng(new Uint8Array(SKETCH_PNG.subarray(0, length)))).toThrow(RangeError);
});

it('rejects a PNG with a changed byte', () => {
  const png = new Uint8Array(SKETCH_PNG);
  png[500] += 1;

  expect(() => decodePng(png)).toThrow('Checksum mismatch in PNG chunk "IDAT"');
});

it('rejects a PNG without an alpha channel', () => {
  const png = createPng({ width: 1, bitDepth: 8, colorType: 2, scanlines: [[0, [9, 9, 9]]] });

  expect(() => decodePng(new Uint8Array(png))).toThrow('Unsupported PNG: colorType 2');
});
