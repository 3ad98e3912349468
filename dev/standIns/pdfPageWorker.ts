import { expose } from 'comlink';
import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import parserUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { PAGE_SIZE } from '../../src/domain/formModel/geometry';

const parser = PDFWorker.create({ port: new Worker(parserUrl, { type: 'module' }) });

/** Draws pages off the app's thread, as the phone's PDF view does. */
const pdfPageWorker = {
  /** Resolves with a PNG of the first page of `data`. */
  async renderPage(data: Uint8Array, pixelWidth: number): Promise<Blob> {
    // Font faces and the default intent both need a window.
    const pdfDocument = await getDocument({ data, worker: parser, disableFontFace: true }).promise;
    const page = await pdfDocument.getPage(1);
    const viewport = page.getViewport({ scale: pixelWidth / PAGE_SIZE.width });
    const canvas = new OffscreenCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport, intent: 'print' })
      .promise;
    await pdfDocument.destroy();
    return canvas.convertToBlob();
  },
};

export type PdfPageWorker = typeof pdfPageWorker;

expose(pdfPageWorker);
