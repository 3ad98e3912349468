import pdfWorkerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type { PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { PAGE_SIZE } from '../../src/domain/geometry';
import type { PdfPageViewProps } from '../../src/services/deviceServices';
import { readAssetBytes } from './assets';

let sharedWorker: PDFWorker | undefined;

/** Returns an image, because Chromium loses thin rules when it scales a canvas down. */
async function renderPage(assetPath: string, pixelWidth: number): Promise<HTMLImageElement> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
  sharedWorker ??= new pdfjs.PDFWorker();

  const data = await readAssetBytes(assetPath);
  const pdfDocument = await pdfjs.getDocument({ data, worker: sharedWorker }).promise;
  const page = await pdfDocument.getPage(1);
  const viewport = page.getViewport({ scale: pixelWidth / PAGE_SIZE.width });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({ canvas, viewport }).promise;
  await pdfDocument.destroy();

  const image = Object.assign(new Image(), { alt: '', src: canvas.toDataURL() });
  image.style.cssText = 'display: block; width: 100%; height: 100%';
  await image.decode();
  return image;
}

export default function PdfPageView(props: PdfPageViewProps): ReactElement {
  const { assetPath, width, height, onLoad, onError } = props;
  const containerRef = useRef<HTMLDivElement>(null);

  const showImage = useEffectEvent((image: HTMLImageElement) => {
    containerRef.current?.replaceChildren(image);
    onLoad();
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPage(assetPath, width * window.devicePixelRatio).then(
      image => isCurrent && showImage(image),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [assetPath, width]);

  return <div ref={containerRef} style={{ width, height }} />;
}
