import type { PDFPage } from 'pdf-lib';
import { PAGE_SIZE } from '../../../domain/geometry';
import type { LinkElement } from '../pageLayout';

/** The target page must already be in the document. */
export function addPageLink({ doc, node }: PDFPage, { rect, pageNumber }: LinkElement): void {
  const top = PAGE_SIZE.height - rect.y;
  const annotation = doc.context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [rect.x, top - rect.h, rect.x + rect.w, top],
    Border: [0, 0, 0],
    Dest: [doc.getPage(pageNumber - 1).ref, 'Fit'],
  });
  node.addAnnot(doc.context.register(annotation));
}
