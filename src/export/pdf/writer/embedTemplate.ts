import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFStream,
  type PDFContext,
  type PDFRef,
} from 'pdf-lib';
import type { FileService } from '../../../services/deviceServices';
import { decodeBase64 } from '../base64';

/**
 * Registers each page of a bundled form as a form XObject, which any number of pages can draw.
 * Unlike pdf-lib's `embedPdf`, it copies the content without decompressing and compressing it.
 */
export async function embedTemplate(
  context: PDFContext,
  files: FileService,
  pdfAsset: string,
): Promise<PDFRef[]> {
  const template = await PDFDocument.load(decodeBase64(await files.readAsset(pdfAsset)), {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  const copier = PDFObjectCopier.for(template.context, context);

  return template.getPages().map(({ node }, pageIndex) => {
    const contents = node.lookup(PDFName.Contents, PDFArray);
    if (contents.size() !== 1) {
      throw new Error(`Expected one content stream at pageIndex ${pageIndex} of ${pdfAsset}`);
    }
    const content = contents.lookup(0, PDFStream);
    return context.register(
      context.stream(content.getContents(), {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: copier.copy(node.MediaBox()),
        Resources: copier.copy(node.lookup(PDFName.Resources, PDFDict)),
        Filter: content.dict.get(PDFName.of('Filter')),
      }),
    );
  });
}
