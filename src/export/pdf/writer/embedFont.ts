import type { PDFDocument, PDFFont, PDFRef } from 'pdf-lib';
import { sumNumbers } from '../../../domain/utils/arrays';
import { memoize } from '../../../domain/utils/memoize';
import type { FileService } from '../../../services/deviceServices';
import { decodeBase64 } from '../base64';

/** Without these features a character has one glyph and one width, whatever its neighbors. */
export const FONT_FEATURES = { liga: false, clig: false, calt: false, kern: false };

export interface EmbeddedFont {
  ref: PDFRef;
  /** Returns the hexadecimal glyph ids. */
  encodeClusters(clusters: string[]): string;
  /** Returns the width in ems. */
  measureClusters(clusters: string[]): number;
}

export async function embedFontSubset(
  document: PDFDocument,
  files: FileService,
  fontName: string,
): Promise<PDFFont> {
  const fontBytes = decodeBase64(await files.readAsset(`fonts/${fontName}.ttf`));
  // fontkit adds its defaults to the features object, so it gets a copy.
  return document.embedFont(fontBytes, { subset: true, features: { ...FONT_FEATURES } });
}

export function createEmbeddedFont(font: PDFFont): EmbeddedFont {
  // pdf-lib shapes the text on every call, so each cluster is passed to it once.
  const encodeCluster = memoize((cluster: string) => font.encodeText(cluster).asString());
  const measureCluster = memoize((cluster: string) => font.widthOfTextAtSize(cluster, 1));

  return {
    ref: font.ref,
    encodeClusters: clusters => clusters.map(encodeCluster).join(''),
    measureClusters: clusters => sumNumbers(clusters.map(measureCluster)),
  };
}
