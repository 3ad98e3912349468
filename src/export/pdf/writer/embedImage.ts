import { PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib';
import { IMAGE_FILTERS, PALETTE, type EncodedImage } from '../sketch/encodeImage';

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
  const paletteBytes = PDFHexString.of(PALETTE.map(hexColor => hexColor.slice(1)).join(''));
  return context.register(
    context.stream(image.colorStream, {
      ...sharedEntries,
      ColorSpace: ['Indexed', 'DeviceRGB', PALETTE.length - 1, paletteBytes],
      SMask: maskRef,
    }),
  );
}
