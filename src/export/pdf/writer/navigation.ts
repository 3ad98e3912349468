import { PDFHexString, PDFName, type PDFDocument, type PDFPage, type PDFRef } from 'pdf-lib';
import { PAGE_SIZE } from '../../../domain/formModel/geometry';
import { sumNumbers } from '../../../domain/utils/arrays';
import type { Bookmark, LinkElement } from '../pageLayout';

/** The target page must already be in the document. */
export function addPageLink({ doc, node }: PDFPage, { rect, pageNumber }: LinkElement): void {
  const top = PAGE_SIZE.height - rect.y;
  const annotation = doc.context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [rect.x, top - rect.h, rect.x + rect.w, top],
    Border: [0, 0, 0],
    Dest: getDestination(doc, pageNumber),
  });
  node.addAnnot(doc.context.register(annotation));
}

/** Writes the document outline (ISO 32000-1, 12.3.3) with every item expanded. */
export function addBookmarks(document: PDFDocument, bookmarks: Bookmark[]): void {
  const { context, catalog } = document;
  const rootRef = context.nextRef();
  const childEntries = addOutlineItems(document, bookmarks, rootRef);
  context.assign(rootRef, context.obj({ Type: 'Outlines', ...childEntries }));
  catalog.set(PDFName.of('Outlines'), rootRef);
}

/** Returns the entries by which the parent's dictionary refers to the added items. */
function addOutlineItems(
  document: PDFDocument,
  bookmarks: Bookmark[],
  parentRef: PDFRef,
): { First?: PDFRef; Last?: PDFRef; Count?: number } {
  const { context } = document;
  const refs = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, pageNumber, children = [] }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: getDestination(document, pageNumber),
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      ...addOutlineItems(document, children, refs[index]!),
    });
    context.assign(refs[index]!, item);
  });
  return refs.length > 0
    ? { First: refs[0], Last: refs.at(-1), Count: countBookmarks(bookmarks) }
    : {};
}

function countBookmarks(bookmarks: Bookmark[]): number {
  return sumNumbers(bookmarks.map(({ children = [] }) => 1 + countBookmarks(children)));
}

function getDestination(document: PDFDocument, pageNumber: number): [PDFRef, string] {
  return [document.getPage(pageNumber - 1).ref, 'Fit'];
}
