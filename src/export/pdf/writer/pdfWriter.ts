import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, PDFName, type PDFPage } from 'pdf-lib';
import { PAGE_SIZE } from '../../../domain/formModel/geometry';
import { findMissingCharacter } from '../../../domain/text/printableText';
import { memoize } from '../../../domain/utils/memoize';
import type { FileService } from '../../../services/deviceServices';
import { encodeBase64 } from '../base64';
import type { Bookmark, LinkElement, PageLayout } from '../pageLayout';
import { createEmbeddedFont, embedFontSubset } from './embedFont';
import { createSketchEmbedder } from './embedSketch';
import { embedTemplate } from './embedTemplate';
import { addBookmarks, addPageLink } from './navigation';
import { encodeOperators } from './operators';
import { getResourceName, PageContent, type ResourceLoader } from './pageContent';

export interface BuiltPdf {
  base64: string;
  /** The first character that prints as its code point, because no font has it. */
  missingCharacter?: string;
}

interface PdfWriter {
  /** Appends the page, unless `pageIndex` is given. */
  addPage(layout: PageLayout, pageIndex?: number): Promise<void>;
  drawOnEveryPage(getLayout: (pageIndex: number, pageCount: number) => PageLayout): Promise<void>;
  addBookmarks(bookmarks: Bookmark[]): void;
  saveDocument(): Promise<BuiltPdf>;
}

/** Writes one document, in which each font, template and sketch is stored once. */
export async function createPdfWriter(
  files: FileService,
  title: string,
  yieldIfDue: () => Promise<void>,
): Promise<PdfWriter> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(title);
  document.setCreator('Tailboard');
  document.setLanguage('en-US');
  const { context } = document;

  const loader: ResourceLoader = {
    loadFont: memoize(fontName =>
      embedFontSubset(document, files, fontName).then(createEmbeddedFont),
    ),
    loadTemplatePages: memoize(pdfAsset => embedTemplate(context, files, pdfAsset)),
    loadSketch: createSketchEmbedder(context, files, yieldIfDue),
  };

  const pendingLinks: { page: PDFPage; link: LinkElement }[] = [];
  let missingCharacter: string | undefined;

  async function drawLayout(page: PDFPage, layout: PageLayout): Promise<void> {
    const content = new PageContent(loader);
    await content.addLayout(layout);
    const { operators, fonts, xObjectRefs, links } = content;
    fonts.forEach(({ ref }) => page.node.setFontDictionary(PDFName.of(getResourceName(ref)), ref));
    xObjectRefs.forEach(ref => page.node.setXObject(PDFName.of(getResourceName(ref)), ref));
    // The operators stay uncompressed, because deflate is slow without a JIT.
    const stream = context.stream(encodeOperators(`${operators.join('\n')}\n`));
    page.node.addContentStream(context.register(stream));
    pendingLinks.push(...links.map(link => ({ page, link })));
    for (const element of layout.elements) {
      if (element.type === 'text') {
        missingCharacter ??= findMissingCharacter(element.line.text);
      }
    }
  }

  return {
    addPage(layout, pageIndex = document.getPageCount()) {
      return drawLayout(
        document.insertPage(pageIndex, [PAGE_SIZE.width, PAGE_SIZE.height]),
        layout,
      );
    },
    async drawOnEveryPage(getLayout) {
      for (const [pageIndex, page] of document.getPages().entries()) {
        await drawLayout(page, getLayout(pageIndex, document.getPageCount()));
      }
    },
    addBookmarks: bookmarks => addBookmarks(document, bookmarks),
    async saveDocument() {
      pendingLinks.forEach(({ page, link }) => addPageLink(page, link));
      // By default pdf-lib waits for a timer every 50 objects and compresses the objects together.
      const bytes = await document.save({ objectsPerTick: Infinity, useObjectStreams: false });
      await yieldIfDue();
      return { base64: encodeBase64(bytes), missingCharacter };
    },
  };
}
