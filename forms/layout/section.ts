import type { Block, SectionDefinition } from '../schema';
import type { PageElement } from './elements';
import { layOutGrid } from './grid';
import { layOutLabeledRow } from './labeledRow';
import { layOutRecords } from './records';
import { layOutSectionBand } from './sectionBand';
import { layOutSketch } from './sketch';
import { stackBoxes, type LayoutBox } from './stack';
import { layOutTasks } from './tasks';

function layOutBlock(block: Block, section: SectionDefinition): LayoutBox {
  if (Array.isArray(block)) {
    return layOutLabeledRow(block, section);
  }
  switch (block.kind) {
    case 'grid':
      return layOutGrid(block, section);
    case 'records':
      return layOutRecords(block, section);
    case 'sketch':
      return layOutSketch(block, section);
    case 'tasks':
      return layOutTasks(block, section);
  }
}

export function layOutSection(section: SectionDefinition, sectionNumber: number): LayoutBox {
  const { id, title, prompt, isReference } = section;
  const printedTitle = isReference ? title : `${sectionNumber}  ${title}`;
  const band = layOutSectionBand(section, printedTitle.toUpperCase());
  const body = stackBoxes(section.blocks.map(block => layOutBlock(block, section)));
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
