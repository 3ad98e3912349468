import type { PDFContext, PDFRef } from 'pdf-lib';
import { IMAGE_FILTERS, type EncodedImage } from '../sketch/encodeImage';

export function embedImage(context: PDFContext, image: EncodedImage): PDFRef {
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
  return context.register(
    context.stream(image.colorStream, {
      ...sharedEntries,
      ColorSpace: 'DeviceRGB',
      SMask: maskRef,
    }),
  );
}
