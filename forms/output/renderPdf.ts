import fontkit from '@pdf-lib/fontkit';
import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  setCharacterSpacing,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import { PAGE_SIZE, roundToHundredths } from '../../src/domain/formModel/geometry';
import { FONT_FEATURES } from '../../src/export/pdf/writer/embedFont';
import { parseColor } from '../../src/export/pdf/writer/operators';
import { readFontFile, type FontWeight } from '../fonts';
import type { PageElement, PathElement, TextElement } from '../layout/elements';

function renderPath(page: PDFPage, { path, origin, fillColor, stroke }: PathElement): void {
  page.drawSvgPath(path, {
    x: origin.x,
    y: PAGE_SIZE.height - origin.y,
    color: fillColor ? parseColor(fillColor) : undefined,
    borderColor: stroke && parseColor(stroke.color),
    borderWidth: stroke?.width,
  });
}

/** `page.drawText` would add a font resource to the page on every call. */
function renderText(page: PDFPage, { text, x, baseline, style }: TextElement, font: PDFFont): void {
  page.node.setFontDictionary(PDFName.of(style.weight), font.ref);
  page.pushOperators(
    pushGraphicsState(),
    beginText(),
    setFillingColor(parseColor(style.color)),
    setFontAndSize(style.weight, style.size),
    setCharacterSpacing(style.letterSpacing ?? 0),
    moveText(roundToHundredths(x), roundToHundredths(PAGE_SIZE.height - baseline)),
    showText(font.encodeText(text)),
    endText(),
    popGraphicsState(),
  );
}

function renderPage(
  page: PDFPage,
  elements: PageElement[],
  fonts: Record<FontWeight, PDFFont>,
): void {
  const paths = elements
    .filter(element => element.kind === 'path')
    .filter(({ path }) => path !== '');
  // Fills come first, so that none covers half of a neighbor's rule.
  paths.filter(path => path.fillColor).forEach(path => renderPath(page, path));
  paths.filter(path => path.stroke).forEach(path => renderPath(page, path));
  elements
    .filter(element => element.kind === 'text')
    .forEach(text => renderText(page, text, fonts[text.style.weight]));
}

/** The bytes depend only on the arguments: the document holds no date. */
export async function renderPdf(title: string, pages: PageElement[][]): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  document.setTitle(title);
  document.setCreator('Tailboard');
  document.setLanguage('en-US');

  const embedFont = (weight: FontWeight): Promise<PDFFont> =>
    document.embedFont(readFontFile(weight), { subset: true, features: { ...FONT_FEATURES } });
  const fonts = {
    Regular: await embedFont('Regular'),
    Bold: await embedFont('Bold'),
    Black: await embedFont('Black'),
  };
  for (const elements of pages) {
    renderPage(document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]), elements, fonts);
  }
  return document.save();
}
