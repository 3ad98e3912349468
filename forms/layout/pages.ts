import { PAGE_BODY, SECTION_GAP } from '../../src/domain/formModel/paper';
import type { FormCode } from '../../src/domain/formModel/template';
import type { FormDefinition } from '../schema';
import type { PageElement } from './elements';
import { drawPageFrame } from './pageFrame';
import { layoutSection } from './section';
import { stackBoxes, type LayoutBox } from './stack';

const GAP: LayoutBox = { minHeight: SECTION_GAP, maxStretch: 0, draw: () => [] };

function assertBodyFillsPage({ minHeight, maxStretch }: LayoutBox, pageName: string): void {
  if (minHeight > PAGE_BODY.h) {
    throw new Error(`${pageName} overflows by ${minHeight - PAGE_BODY.h} pt`);
  }
  const emptyHeight = Math.ceil(PAGE_BODY.h - minHeight - maxStretch);
  if (emptyHeight > 0) {
    throw new Error(`${pageName} leaves ${emptyHeight} pt empty at full stretch`);
  }
}

/** Returns the elements of each page, with fields in reading order. */
export function layoutPages(form: FormDefinition, formCode: FormCode): PageElement[][] {
  const numberedSections = form.pages.flat().filter(section => !section.isReference);
  return form.pages.map((sections, pageIndex) => {
    const sectionBoxes = sections.map(section =>
      layoutSection(section, numberedSections.indexOf(section) + 1),
    );
    const body = stackBoxes(
      sectionBoxes.flatMap((box, index) => (index === 0 ? [box] : [GAP, box])),
    );
    assertBodyFillsPage(body, `Page ${pageIndex + 1} of ${formCode}`);
    return [...drawPageFrame(form, formCode, pageIndex + 1), ...body.draw(PAGE_BODY)];
  });
}
