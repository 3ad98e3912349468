import { mergeUint8Arrays, PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib';
import type { Rect } from '../../../domain/formModel/geometry';
import { PEN_COLORS, type Stroke } from '../../../domain/sketch/stroke';
import type { FileService } from '../../../services/deviceServices';
import type { SketchElement } from '../pageLayout';
import { IMAGE_FILTERS, PALETTE, type EncodedImage } from '../sketch/encodeImage';
import { loadSketchImage } from '../sketch/imageCache';
import { encodeOperators, formatColor } from './operators';

/** Vector strokes use integer coordinates, which are shorter and faster to format. */
const UNITS_PER_POINT = 10;

/**
 * Returns a function that embeds a sketch as an XObject that fills the unit square: its cached PNG,
 * or else its strokes. A sketch that was copied to later periods is embedded once.
 */
export function createSketchEmbedder(
  context: PDFContext,
  files: FileService,
  yieldIfDue: () => Promise<void>,
): (sketch: SketchElement) => Promise<PDFRef> {
  const embeddedSketches: { sketch: SketchElement; ref: PDFRef }[] = [];

  return async sketch => {
    const equalEntry = embeddedSketches.find(entry => areSketchesEqual(entry.sketch, sketch));
    if (equalEntry) {
      return equalEntry.ref;
    }
    const { pngCache } = sketch.drawing;
    const image = pngCache && (await loadSketchImage(files, pngCache));
    const ref = image
      ? embedImage(context, image)
      : await embedStrokes(context, sketch, yieldIfDue);
    embeddedSketches.push({ sketch, ref });
    return ref;
  };
}

function areSketchesEqual(first: SketchElement, second: SketchElement): boolean {
  const { strokes } = second.drawing;
  return (
    first.rect.w === second.rect.w &&
    first.rect.h === second.rect.h &&
    first.drawing.strokes.length === strokes.length &&
    first.drawing.strokes.every((stroke, index) => areStrokesEqual(stroke, strokes[index]!))
  );
}

function areStrokesEqual(first: Stroke, { color, width, points }: Stroke): boolean {
  return (
    first.color === color &&
    first.width === width &&
    first.points.length === points.length &&
    first.points.every(
      (point, index) => point[0] === points[index]![0] && point[1] === points[index]![1],
    )
  );
}

function embedImage(context: PDFContext, image: EncodedImage): PDFRef {
  const sharedEntries = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.width,
    Height: image.height,
    BitsPerComponent: 8,
    Filter: IMAGE_FILTERS,
  };
  const maskRef = context.register(
    context.stream(image.alphaStream, { ...sharedEntries, ColorSpace: 'DeviceGray' }),
  );
  const paletteBytes = PDFHexString.of(PALETTE.map(hexColor => hexColor.slice(1)).join(''));
  return context.register(
    context.stream(image.colorStream, {
      ...sharedEntries,
      ColorSpace: ['Indexed', 'DeviceRGB', PALETTE.length - 1, paletteBytes],
      SMask: maskRef,
    }),
  );
}

async function embedStrokes(
  context: PDFContext,
  { rect, drawing }: SketchElement,
  yieldIfDue: () => Promise<void>,
): Promise<PDFRef> {
  const chunks = [encodeOperators('1 J 1 j\n')];
  for (const stroke of drawing.strokes) {
    await yieldIfDue();
    chunks.push(encodeOperators(formatStroke(stroke, rect)));
  }
  const width = rect.w * UNITS_PER_POINT;
  const height = rect.h * UNITS_PER_POINT;
  return context.register(
    context.stream(mergeUint8Arrays(chunks), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, width, height],
      Matrix: [1 / width, 0, 0, -1 / height, 0, 1],
    }),
  );
}

/** As in `getStrokePath`, each sample is the control point of a curve to the next midpoint. */
function formatStroke({ color, width, points }: Stroke, area: Rect): string {
  const xScale = area.w * UNITS_PER_POINT;
  const yScale = area.h * UNITS_PER_POINT;
  const formatPoint = (x: number, y: number): string =>
    `${Math.round(x * xScale)} ${Math.round(y * yScale)}`;

  const segments = points.map((point, index) => {
    const x = point[0];
    const y = point[1];
    const position = formatPoint(x, y);
    const nextPoint = points[index + 1];
    if (index === 0) {
      // Some renderers skip a zero-length path, so a dot is a line of one unit.
      return nextPoint ? `${position} m` : `${position} m ${formatPoint(x + 1 / xScale, y)} l`;
    }
    return nextPoint
      ? `${position} ${formatPoint((x + nextPoint[0]) / 2, (y + nextPoint[1]) / 2)} v`
      : `${position} l`;
  });
  return `${formatColor(PEN_COLORS[color])} RG ${width * UNITS_PER_POINT} w ${segments.join(' ')} S\n`;
}
