import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, PDFName, type PDFPage } from 'pdf-lib';
import { PAGE_SIZE } from '../../../domain/geometry';
import type { FileService } from '../../../services/deviceServices';
import { encodeBase64 } from '../base64';
import type { LinkElement, PageLayout } from '../pageLayout';
import { loadSketchImage } from '../sketch/loadSketchImage';
import { addPageLink } from './addPageLink';
import { createEmbeddedFont, embedFontSubset } from './embedFont';
import { embedImage } from './embedImage';
import { embedTemplate } from './embedTemplate';
import { memoize } from './memoize';
import { createPageContent, type ResourceLoader } from './pageContent';

interface PdfWriter {
  addPage(layout: PageLayout): Promise<void>;
  saveAsBase64(): Promise<string>;
}

/** Writes one document, in which each font and each template is stored once. */
export async function createPdfWriter(files: FileService, title: string): Promise<PdfWriter> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(title);
  document.setCreator('Tailboard');
  document.setLanguage('en-US');
  const { context } = document;

  const loader: ResourceLoader = {
    loadFont: memoize(fontWeight =>
      embedFontSubset(document, files, fontWeight).then(createEmbeddedFont),
    ),
    loadTemplatePages: memoize(pdfAsset => embedTemplate(context, files, pdfAsset)),
    async loadImage(pngPath) {
      const image = await loadSketchImage(files, pngPath);
      return image && embedImage(context, image);
    },
  };

  const linksByPage = new Map<PDFPage, LinkElement[]>();

  return {
    async addPage(layout) {
      const { operators, resources } = await createPageContent(layout, loader);
      const page = document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
      page.node.set(PDFName.Resources, context.obj(resources));
      // The operators stay uncompressed, because deflate is slow without a JIT.
      page.node.set(PDFName.Contents, context.register(context.stream(operators)));
      linksByPage.set(
        page,
        layout.elements.filter(element => element.type === 'link'),
      );
    },
    async saveAsBase64() {
      linksByPage.forEach((links, page) => links.forEach(link => addPageLink(page, link)));
      // By default pdf-lib waits for a timer every 50 objects and compresses the objects together.
      return encodeBase64(
        await document.save({ objectsPerTick: Infinity, useObjectStreams: false }),
      );
    },
  };
}
