import { type Remote, wrap } from 'comlink';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfPageViewProps } from '../../src/services/deviceServices';
import { readAssetBytes } from './assets';
import type { PdfPageWorker } from './pdfPageWorker';

let pdfPageWorker: Remote<PdfPageWorker> | undefined;

/** Returns an image, because Chromium loses thin rules when it scales a canvas down. */
async function renderPage(assetPath: string, pixelWidth: number): Promise<HTMLImageElement> {
  pdfPageWorker ??= wrap(
    new Worker(new URL('./pdfPageWorker.ts', import.meta.url), { type: 'module' }),
  );
  const png = await pdfPageWorker.renderPage(await readAssetBytes(assetPath), pixelWidth);

  const image = Object.assign(new Image(), { alt: '', src: URL.createObjectURL(png) });
  image.style.cssText = 'display: block; width: 100%; height: 100%';
  await image.decode();
  URL.revokeObjectURL(image.src);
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
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [assetPath, width]);

  return <div ref={containerRef} style={{ width, height }} />;
}
