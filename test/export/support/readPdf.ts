import { createCanvas } from '@napi-rs/canvas';

// pdf.js is an ES module, which Node's own loader can require and Jest's cannot.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
const { getDocument, OPS } = requireNatively('pdfjs-dist/legacy/build/pdf.mjs');

const PAGE_HEIGHT = 792;
const RENDER_SCALE = 2;

function openDocument(bytes: Uint8Array) {
  return getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise;
}

async function readPage(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const textItems = items
    .filter(item => item.str.trim() !== '')
    .map(({ str, transform, width, fontName }) => ({
      text: str,
      fontName,
      fontSize: transform[0],
      x: transform[4],
      baseline: PAGE_HEIGHT - transform[5],
      width,
    }));
  return { items: textItems, text: textItems.map(item => item.text).join(' ') };
}

/** Returns each page's text, and its text items positioned from the top left corner. */
export async function readPdfPages(bytes: Uint8Array) {
  const document = await openDocument(bytes);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  return pages;
}

export async function readPdfText(bytes: Uint8Array) {
  return (await readPdfPages(bytes)).map(page => page.text).join('\n');
}

/** Returns the text items that start inside a field's rectangle. */
export function getItemsInBox(pages, box) {
  return pages[box.page - 1].items.filter(
    ({ x, baseline }) =>
      x >= box.x - 0.01 && x < box.x + box.w && baseline > box.y && baseline <= box.y + box.h,
  );
}

export function getTextInBox(pages, box) {
  return getItemsInBox(pages, box)
    .map(item => item.text)
    .join(' ');
}

export async function readLinkedPageNumbers(bytes: Uint8Array, pageNumber: number) {
  const document = await openDocument(bytes);
  const links = await (await document.getPage(pageNumber)).getAnnotations();
  const pageIndexes = await Promise.all(links.map(link => document.getPageIndex(link.dest[0])));
  await document.destroy();
  return pageIndexes.map(pageIndex => pageIndex + 1);
}

/** Returns each bookmark as `[title, pageNumber, ...children]`. */
export async function readBookmarks(bytes: Uint8Array) {
  const document = await openDocument(bytes);
  const readBookmark = async ({ title, dest, items }) => [
    title,
    (await document.getPageIndex(dest[0])) + 1,
    ...(await Promise.all(items.map(readBookmark))),
  ];
  const bookmarks = await Promise.all((await document.getOutline()).map(readBookmark));
  await document.destroy();
  return bookmarks;
}

export async function countImages(bytes: Uint8Array, pageNumber: number) {
  const document = await openDocument(bytes);
  const { fnArray } = await (await document.getPage(pageNumber)).getOperatorList();
  await document.destroy();
  return fnArray.filter(operator => operator === OPS.paintImageXObject).length;
}

/** Renders a rectangle of a page and returns its rows of RGB pixels. */
export async function renderPixels(bytes: Uint8Array, box) {
  const document = await openDocument(bytes);
  const page = await document.getPage(box.page);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  await document.destroy();

  const [x, y, width, height] = [box.x, box.y, box.w, box.h].map(value =>
    Math.round(value * RENDER_SCALE),
  );
  const { data } = canvas.getContext('2d').getImageData(x, y, width, height);
  return Array.from({ length: height }, (_row, rowIndex) =>
    Array.from({ length: width }, (_pixel, columnIndex) => {
      const offset = (rowIndex * width + columnIndex) * 4;
      return [data[offset], data[offset + 1], data[offset + 2]];
    }),
  );
}

/** A pixel is true where it is as dark as a pen; the grid, guides and rules are lighter. */
export async function renderDarkMask(bytes: Uint8Array, box) {
  return (await renderPixels(bytes, box)).map(row => row.map(([, green]) => green < 100));
}

/** Returns the top edge of each horizontal stroke, as a fraction of the area's height. */
export async function findHorizontalStrokes(bytes: Uint8Array, area) {
  const darkRowFlags = (await renderDarkMask(bytes, area)).map(row => row.includes(true));
  return darkRowFlags.flatMap((isDarkRow, rowIndex) =>
    isDarkRow && !darkRowFlags[rowIndex - 1] ? [rowIndex / darkRowFlags.length] : [],
  );
}
