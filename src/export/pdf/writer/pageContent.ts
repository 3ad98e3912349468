import type { PDFRef } from 'pdf-lib';
import type { LinkElement, PageLayout, SketchElement, TextElement } from '../pageLayout';
import type { EmbeddedFont } from './embedFont';
import { getFontRuns } from './fontRuns';
import {
  ALIGN_FRACTIONS,
  formatBadge,
  formatCheckMark,
  formatFont,
  formatGlyphs,
  formatPath,
  formatRect,
  formatRuleStyle,
  formatSketch,
  formatTemplate,
  formatText,
  formatTextStyle,
} from './operators';

/** Embeds each resource in the document on its first use. */
export interface ResourceLoader {
  loadFont(fontName: string): Promise<EmbeddedFont>;
  loadTemplatePages(pdfAsset: string): Promise<PDFRef[]>;
  loadSketch(sketch: SketchElement): Promise<PDFRef>;
}

/** The name by which operators refer to a font or an XObject. */
export function getResourceName(ref: PDFRef): string {
  return `R${ref.objectNumber}`;
}

/** Collects the operators of one content stream and the resources that they use. */
export class PageContent {
  readonly operators: string[] = [];
  readonly fonts = new Map<string, EmbeddedFont>();
  readonly xObjectRefs: PDFRef[] = [];
  readonly links: LinkElement[] = [];
  private readonly loader: ResourceLoader;

  // Both persist in the graphics state, so they are written only when they change.
  private fontOperator = '';
  private styleOperators = '';

  constructor(loader: ResourceLoader) {
    this.loader = loader;
  }

  async addLayout({ template, elements }: PageLayout): Promise<void> {
    const { operators, loader } = this;
    if (template) {
      const pageRefs = await loader.loadTemplatePages(template.pdfAsset);
      operators.push(formatTemplate(this.addXObject(pageRefs[template.pageIndex]!)));
    }
    operators.push(formatRuleStyle());

    for (const element of elements) {
      switch (element.type) {
        case 'text':
          await this.addText(element);
          break;
        case 'rect':
          operators.push(formatRect(element));
          break;
        case 'link':
          this.links.push(element);
          break;
        case 'badge':
          operators.push(formatBadge(element.rect));
          break;
        case 'checkMark':
          operators.push(formatCheckMark(element.rect));
          break;
        case 'path':
          operators.push(formatPath(element));
          break;
        case 'sketch': {
          const resourceName = this.addXObject(await loader.loadSketch(element));
          operators.push(formatSketch(resourceName, element.scaledRect ?? element.rect));
          break;
        }
      }
    }
  }

  private addXObject(ref: PDFRef): string {
    this.xObjectRefs.push(ref);
    return getResourceName(ref);
  }

  private async addText({ line, style }: TextElement): Promise<void> {
    const styleOperators = formatTextStyle(style);
    const textOperators = styleOperators === this.styleOperators ? [] : [styleOperators];
    this.styleOperators = styleOperators;

    let left = line.x;
    for (const { fontName, clusters } of getFontRuns(line.text, style.fontWeight)) {
      const font = this.fonts.get(fontName) ?? (await this.loader.loadFont(fontName));
      const fontOperator = formatFont(getResourceName(font.ref), style.fontSize);
      if (fontOperator !== this.fontOperator) {
        this.fonts.set(fontName, font);
        this.fontOperator = fontOperator;
        textOperators.push(fontOperator);
      }
      textOperators.push(formatGlyphs(font.encodeClusters(clusters)));
      if (style.align) {
        left -= font.measureClusters(clusters) * style.fontSize * ALIGN_FRACTIONS[style.align];
      }
    }
    this.operators.push(formatText(left, line.baseline, textOperators));
  }
}
