import type { PDFRef } from 'pdf-lib';
import type { FontWeight, LinkElement, PageLayout } from '../pageLayout';
import type { EmbeddedFont } from './embedFont';
import {
  formatBadge,
  formatCheckMark,
  formatImage,
  formatRect,
  formatRuleStyle,
  formatStrokes,
  formatTemplate,
  formatText,
  formatTextStyle,
} from './operators';

/** Embeds each resource in the document on its first use. */
export interface ResourceLoader {
  loadFont(fontWeight: FontWeight): Promise<EmbeddedFont>;
  loadTemplatePages(pdfAsset: string): Promise<PDFRef[]>;
  /** Resolves with null when the cached PNG is missing or damaged. */
  loadImage(pngPath: string): Promise<PDFRef | null>;
}

interface PageContent {
  operators: string;
  /** Keyed by the resource name that the operators use, as is `xObjectRefs`. */
  fontRefs: Map<string, PDFRef>;
  xObjectRefs: Map<string, PDFRef>;
  links: LinkElement[];
}

export async function createPageContent(
  { template, elements }: PageLayout,
  loader: ResourceLoader,
): Promise<PageContent> {
  const operators: string[] = [];
  const fontRefs = new Map<string, PDFRef>();
  const xObjectRefs = new Map<string, PDFRef>();
  const links: LinkElement[] = [];

  const addXObject = (ref: PDFRef): string => {
    const resourceName = `X${ref.objectNumber}`;
    xObjectRefs.set(resourceName, ref);
    return resourceName;
  };

  if (template) {
    const pageRefs = await loader.loadTemplatePages(template.pdfAsset);
    operators.push(formatTemplate(addXObject(pageRefs[template.pageIndex]!)));
  }

  const fonts: Partial<Record<FontWeight, EmbeddedFont>> = {};
  let currentTextStyle = '';
  operators.push(formatRuleStyle());

  for (const element of elements) {
    switch (element.type) {
      case 'text': {
        const { fontWeight } = element.style;
        const font = (fonts[fontWeight] ??= await loader.loadFont(fontWeight));
        const textStyle = formatTextStyle(element.style);
        if (textStyle !== currentTextStyle) {
          fontRefs.set(fontWeight, font.ref);
          operators.push(textStyle);
          currentTextStyle = textStyle;
        }
        operators.push(formatText(element, font));
        break;
      }
      case 'rect':
        operators.push(formatRect(element));
        break;
      case 'link':
        links.push(element);
        break;
      case 'badge':
        operators.push(formatBadge(element.rect));
        break;
      case 'checkMark':
        operators.push(formatCheckMark(element.rect));
        break;
      case 'sketch': {
        const { rect, drawing } = element;
        const imageRef = drawing.pngCache && (await loader.loadImage(drawing.pngCache));
        operators.push(
          imageRef ? formatImage(addXObject(imageRef), rect) : formatStrokes(drawing.strokes, rect),
        );
        break;
      }
    }
  }
  return { operators: `${operators.join('\n')}\n`, fontRefs, xObjectRefs, links };
}
