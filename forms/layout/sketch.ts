import type { Rect } from '../../src/domain/formModel/geometry';
import { getSketchBackground, PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { SketchGuide } from '../../src/domain/formModel/template';
import type { SectionDefinition, SketchBlock } from '../schema';
import { strokeRect, type PageElement } from './elements';
import { measureLabel } from './labels';
import type { LayoutBox } from './stack';
import type { TextStyle } from './textStyles';

function drawBackground(rect: Rect, guide: SketchGuide): PageElement[] {
  const { gridPath, guidePath, labels } = getSketchBackground(
    { width: rect.w, height: rect.h },
    guide,
  );
  return [
    {
      kind: 'path',
      path: gridPath,
      origin: rect,
      stroke: { color: PAPER_COLORS.grid, width: 0.5 },
    },
    {
      kind: 'path',
      path: guidePath,
      origin: rect,
      stroke: { color: PAPER_COLORS.guide, width: 1 },
    },
    ...labels.map(({ text, x, baseline, fontSize }): PageElement => {
      const style: TextStyle = { weight: 'Bold', size: fontSize, color: PAPER_COLORS.guide };
      const left = rect.x + x - measureLabel(text, style) / 2;
      return { kind: 'text', text, x: left, baseline: rect.y + baseline, style };
    }),
  ];
}

export function layoutSketch(
  { guide, height }: SketchBlock,
  section: SectionDefinition,
): LayoutBox {
  const { id, title, carriesOver } = section;
  const identity = { id: `${id}.drawing`, section: id, label: title, carriesOver };
  return {
    minHeight: height,
    maxStretch: 0,
    draw: rect => [
      ...drawBackground(rect, guide),
      strokeRect(rect),
      {
        kind: 'field',
        field: { ...identity, type: 'drawing', sketchGuide: guide, ...rect, cell: rect },
      },
    ],
  };
}
