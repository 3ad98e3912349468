import { IMAGE_FILE_SUFFIX } from '../../../src/export/pdf/sketch/imageCache';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createFakeFiles } from '../../support/fakeServices';
import { getField } from '../../templates/getField';
import { buildFormBytes, buildPackageBytes, createPdfOptions } from '../support/buildSamplePdf';
import {
  countImages,
  findHorizontalStrokes,
  renderDarkMask,
  renderPixels,
} from '../support/readPdf';
import { createPeriod, createWorksheetForm, INCIDENT } from '../support/sampleForms';
import { renderSketchPng } from '../support/sampleSketch';

const AREA = getField(getWorksheetTemplate('CW-F'), 'sketch.drawing');
const PNG_PATH = 'sketches/capture.png';
const ENCODED_PATH = PNG_PATH + IMAGE_FILE_SUFFIX;
const STROKE = { id: 'line', color: 'red', width: 2, points: [0.1, 0.5, 0.9].map(x => [x, 0.15]) };

const AS_IMAGE = { imageCount: 1, strokeTops: [expect.closeTo(0.15, 1)] };
const AS_VECTOR = { ...AS_IMAGE, imageCount: 0 };

function createFilesWithPng(png = renderSketchPng([STROKE], AREA)) {
  const files = createFakeFiles();
  files.cacheFiles.set(PNG_PATH, png);
  return files;
}

function buildSketchBytes(files, drawing = { strokes: [STROKE], pngCache: PNG_PATH }) {
  return buildFormBytes(
    { ...createWorksheetForm('CW-F'), drawings: { [AREA.id]: drawing } },
    files,
  );
}

async function printSketch(files, drawing?) {
  const bytes = await buildSketchBytes(files, drawing);
  return {
    imageCount: await countImages(bytes, AREA.page),
    strokeTops: await findHorizontalStrokes(bytes, AREA),
  };
}

it('embeds the cached PNG over the drawing area', async () => {
  expect(await printSketch(createFilesWithPng())).toEqual(AS_IMAGE);
});

it.each([
  ['an image', PNG_PATH],
  ['vector paths', null],
])('keeps the pen color in %s', async (_description, pngCache) => {
  const bytes = await buildSketchBytes(createFilesWithPng(), { strokes: [STROKE], pngCache });

  const rows = await renderPixels(bytes, AREA);

  const strokeRow = rows[Math.floor(0.15 * rows.length)];
  const expectedChannels = [209, 26, 42].map(channel => expect.closeTo(channel, -1));
  expect(strokeRow[strokeRow.length / 2]).toEqual(expectedChannels);
});

it('embeds a PNG whose size is off by a pixel', async () => {
  const png = renderSketchPng([STROKE], { ...AREA, w: AREA.w + 0.5, h: AREA.h - 0.5 });

  expect(await printSketch(createFilesWithPng(png))).toEqual(AS_IMAGE);
});

it('does not read the PNG again for a second export', async () => {
  const files = createFilesWithPng();
  await buildSketchBytes(files);
  files.readCacheFile.mockClear();

  expect(await printSketch(files)).toEqual(AS_IMAGE);
  expect(files.readCacheFile.mock.calls).toEqual([[ENCODED_PATH]]);
});

it('embeds the PNG when its encoded form cannot be written', async () => {
  const files = createFilesWithPng();
  files.writeCacheFile.mockRejectedValue(new Error('ENOENT'));

  expect(await printSketch(files)).toEqual(AS_IMAGE);
});

describe('a package with a sketch in each of two periods', () => {
  const SECOND_AREA = { ...AREA, page: 1 + getWorksheetTemplate('CW-F').pages + AREA.page };

  function buildPackage(files, secondStroke) {
    const periods = [createPeriod(1), createPeriod(2)];
    const forms = [
      { strokes: [STROKE], pngCache: PNG_PATH },
      { strokes: [secondStroke], pngCache: 'sketches/missing.png' },
    ].map((drawing, index) => ({
      ...createWorksheetForm('CW-F'),
      period: periods[index],
      drawings: { [AREA.id]: drawing },
    }));
    return buildPackageBytes({ incident: INCIDENT, periods, forms }, createPdfOptions(files));
  }

  it('reuses the image of the first for an unchanged copy', async () => {
    const bytes = await buildPackage(createFilesWithPng(), { ...STROKE, id: 'copy' });

    expect(await countImages(bytes, SECOND_AREA.page)).toBe(1);
  });

  it('prints the strokes of the second when they differ', async () => {
    const movedStroke = { ...STROKE, points: STROKE.points.map(([x]) => [x, 0.6]) };

    const bytes = await buildPackage(createFilesWithPng(), movedStroke);

    expect(await findHorizontalStrokes(bytes, SECOND_AREA)).toEqual([expect.closeTo(0.6, 1)]);
  });
});

describe('prints vector strokes', () => {
  it('when the strokes changed after the last capture', async () => {
    const drawing = { strokes: [STROKE], pngCache: null };

    expect(await printSketch(createFilesWithPng(), drawing)).toEqual(AS_VECTOR);
  });

  it('when the cache directory was emptied', async () => {
    expect(await printSketch(createFakeFiles())).toEqual(AS_VECTOR);
  });

  it('when the PNG is truncated', async () => {
    const png = renderSketchPng([STROKE], AREA).subarray(0, -100);

    expect(await printSketch(createFilesWithPng(png))).toEqual(AS_VECTOR);
  });

  it('when the capture is fully transparent', async () => {
    expect(await printSketch(createFilesWithPng(renderSketchPng([], AREA)))).toEqual(AS_VECTOR);
  });

  it('when the encoded form is truncated', async () => {
    const files = createFilesWithPng();
    await buildSketchBytes(files);
    files.cacheFiles.set(ENCODED_PATH, files.cacheFiles.get(ENCODED_PATH).subarray(0, -1));

    expect(await printSketch(files)).toEqual(AS_VECTOR);
  });

  it('with a dot for a single point', async () => {
    const dot = { id: 'dot', color: 'black', width: 4, points: [[0.1, 0.1]] };

    const bytes = await buildSketchBytes(createFakeFiles(), { strokes: [dot], pngCache: null });

    expect((await renderDarkMask(bytes, AREA)).flat()).toContain(true);
  });
});
