import type { Point, Rect } from '../../src/domain/formModel/geometry';
import { PAPER_COLORS, RULE_WIDTH } from '../../src/domain/formModel/paper';
import type {
  ChecklistTask,
  TemplateField,
  TemplateSection,
  TemplateTable,
} from '../../src/domain/formModel/template';
import type { TextStyle } from './textStyles';

/** SVG path data, relative to `origin`. */
export interface PathElement {
  kind: 'path';
  path: string;
  origin: Point;
  fillColor?: string;
  stroke?: { color: string; width: number };
}

export interface TextElement {
  kind: 'text';
  text: string;
  x: number;
  baseline: number;
  style: TextStyle;
}

/** One list holds the graphics and the template entries of a page, so they stay consistent. */
export type PageElement =
  | PathElement
  | TextElement
  | { kind: 'field'; field: Omit<TemplateField, 'templateCode' | 'order' | 'page'> }
  | { kind: 'task'; task: Omit<ChecklistTask, 'order' | 'page'> }
  | { kind: 'section'; section: Omit<TemplateSection, 'page'> }
  | { kind: 'table'; table: Omit<TemplateTable, 'overflowNote'>; overflowNote: Rect };

export function fillRect({ x, y, w, h }: Rect, fillColor: string): PathElement {
  return { kind: 'path', path: `M0 0H${w}V${h}H0Z`, origin: { x, y }, fillColor };
}

export function strokeRect(
  rect: Rect,
  color: string = PAPER_COLORS.rule,
  width = RULE_WIDTH,
): PathElement {
  return { ...fillRect(rect, color), fillColor: undefined, stroke: { color, width } };
}

export function drawShadedCell(rect: Rect, fillColor: string = PAPER_COLORS.shade): PathElement[] {
  return [fillRect(rect, fillColor), strokeRect(rect)];
}

export function fillRoundedRect(rect: Rect, radius: number, fillColor: string): PathElement {
  const { w, h } = rect;
  const path =
    `M${radius} 0H${w - radius}Q${w} 0 ${w} ${radius}V${h - radius}Q${w} ${h} ${w - radius} ${h}` +
    `H${radius}Q0 ${h} 0 ${h - radius}V${radius}Q0 0 ${radius} 0Z`;
  return { ...fillRect(rect, fillColor), path };
}
