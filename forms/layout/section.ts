import type { Block, SectionDefinition } from '../schema';
import type { PageElement } from './elements';
import { layoutGrid } from './grid';
import { layoutLabeledRow } from './labeledRow';
import { layoutRecords } from './records';
import { layoutSectionBand } from './sectionBand';
import { layoutSketch } from './sketch';
import { stackBoxes, type LayoutBox } from './stack';
import { layoutTasks } from './tasks';

function layoutBlock(block: Block, section: SectionDefinition): LayoutBox {
  if (Array.isArray(block)) {
    return layoutLabeledRow(block, section);
  }
  switch (block.kind) {
    case 'grid':
      return layoutGrid(block, section);
    case 'records':
      return layoutRecords(block, section);
    case 'sketch':
      return layoutSketch(block, section);
    case 'tasks':
      return layoutTasks(block, section);
  }
}

export function layoutSection(section: SectionDefinition, sectionNumber: number): LayoutBox {
  const { id, title, prompt, isReference } = section;
  const printedTitle = isReference ? title : `${sectionNumber}  ${title}`;
  const band = layoutSectionBand(section, printedTitle.toUpperCase());
  const body = stackBoxes(section.blocks.map(block => layoutBlock(block, section)));
  const entries: PageElement[] = isReference
    ? []
    : [{ kind: 'section', section: { id, title, prompt } }];
  return {
    minHeight: band.minHeight + body.minHeight,
    maxStretch: body.maxStretch,
    // The band comes last, so that its totals follow their inputs in field order.
    draw: rect => [
      ...entries,
      ...body.draw({ ...rect, y: rect.y + band.minHeight, h: rect.h - band.minHeight }),
      ...band.draw({ ...rect, h: band.minHeight }),
    ],
  };
}
