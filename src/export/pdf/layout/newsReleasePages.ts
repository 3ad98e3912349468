import { PAGE_SIZE } from '../../../domain/formModel/geometry';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import { MIN_FONT_SIZE } from '../../../domain/text/fitText';
import { toPrintableText } from '../../../domain/text/printableText';
import { wrapText } from '../../../domain/text/wrapText';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import type { NewsRelease } from '../../newsRelease';
import { createText, type DocumentLayout, type PageLayout, type TextStyle } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { getWrapFontSize } from '../tables/tableRow';

/** Lengths are PDF points. */
const MARGIN = 64;
const TEXT_WIDTH = PAGE_SIZE.width - 2 * MARGIN;
const BADGE_RECT = { x: MARGIN, y: 52, w: 116, h: 24 };
const HEADER_BASELINE = 68.5;
const RULE_Y = 88;
const TEXT_BOTTOM = PAGE_SIZE.height - 52;

const BODY_FONT_SIZE = 11.5;

/** A multiple of the font size. */
const LINE_HEIGHT = 1.35;

interface Paragraph {
  text: string;
  style: TextStyle;
  marginTop: number;
}

/** Shrinks the text to fit one page. Text too long even at MIN_FONT_SIZE takes further pages. */
export function layoutNewsRelease(release: NewsRelease): DocumentLayout {
  const title = `${release.headline}: News Release${release.isDraft ? ' (draft)' : ''}`;
  for (let fontSize = BODY_FONT_SIZE; fontSize >= MIN_FONT_SIZE; fontSize -= 0.5) {
    const pages = layoutPages(release, fontSize);
    if (pages.length === 1) {
      return { title, pages };
    }
  }
  return { title, pages: layoutPages(release, BODY_FONT_SIZE) };
}

function layoutPages(release: NewsRelease, fontSize: number): PageLayout[] {
  const pages = [createPage(release)];
  let baseline = RULE_Y;
  for (const { text, style, marginTop } of getParagraphs(release, fontSize)) {
    const printableText = toPrintableText(text, FONT_METRICS);
    baseline += marginTop;
    for (const line of wrapText(printableText, TEXT_WIDTH, getWrapFontSize(style), FONT_METRICS)) {
      baseline += style.fontSize * LINE_HEIGHT;
      if (baseline > TEXT_BOTTOM) {
        pages.push(createPage(release));
        baseline = RULE_Y + 2 * style.fontSize * LINE_HEIGHT;
      }
      pages.at(-1)!.elements.push(createText(line, MARGIN, baseline, style));
    }
  }
  return pages;
}

function createPage({ status, isDraft }: NewsRelease): PageLayout {
  const color = isDraft ? PAPER_COLORS.warning : PAPER_COLORS.heading;
  const statusStyle: TextStyle = { ...TEXT_STYLES.badge, color, align: 'right' };
  return {
    elements: [
      { type: 'badge', rect: BADGE_RECT },
      createText('NEWS RELEASE', MARGIN + BADGE_RECT.w / 2, HEADER_BASELINE, TEXT_STYLES.badge),
      createText(status, MARGIN + TEXT_WIDTH, HEADER_BASELINE, statusStyle),
      { type: 'rect', rect: { x: MARGIN, y: RULE_Y, w: TEXT_WIDTH, h: 0 } },
    ],
  };
}

function getParagraphs(
  { headline, dateline, sections }: NewsRelease,
  fontSize: number,
): Paragraph[] {
  const bodyStyle: TextStyle = { fontWeight: 'regular', fontSize, color: PAPER_COLORS.text };
  const headingStyle = { ...TEXT_STYLES.headline, fontSize: fontSize + 1 };
  return [
    { text: headline, style: { ...headingStyle, fontSize: 2 * fontSize }, marginTop: fontSize },
    { text: dateline, style: { ...bodyStyle, color: PAPER_COLORS.label }, marginTop: fontSize / 2 },
    ...sections.flatMap(({ heading = '', paragraphs }) => [
      { text: heading, style: headingStyle, marginTop: fontSize },
      ...paragraphs.map(text => ({ text, style: bodyStyle, marginTop: fontSize / 5 })),
    ]),
  ];
}
