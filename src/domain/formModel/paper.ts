import { PAGE_SIZE, type Point, type Rect, type Size } from './geometry';
import type { SketchGuide } from './template';

/** Paper looks the same in the light and dark themes. */
export const PAPER_COLORS = {
  page: '#FFFFFF',
  band: '#E3ECF5',
  shade: '#F5F7FA',
  heading: '#12395F',
  rule: '#7C8796',
  label: '#3F4B5C',
  text: '#111827',
  entry: '#0B2E83',
  warning: '#C21220',
  grid: '#DDE3EB',
  guide: '#8E99A8',
} as const;

/** Lengths in this module are PDF points. */
export const PAGE_MARGIN = 36;
export const FOOTER_BASELINE = 770;
export const RULE_WIDTH = 0.6;
export const CHECK_MARK_WIDTH = 1.4;
export const BAND_HEIGHT = 16;
export const SECTION_GAP = 6;
export const CELL_PADDING = 4;

/** The area between the prefill header and the footer. */
export const PAGE_BODY: Rect = {
  x: PAGE_MARGIN,
  y: 116,
  w: PAGE_SIZE.width - 2 * PAGE_MARGIN,
  h: 640,
};

const GRID_SPACING = 18;
const GUIDE_FONT_SIZE = 10;

interface GuideLabel {
  text: string;
  /** The horizontal center of the text. */
  x: number;
  baseline: number;
  fontSize: number;
}

interface GuideGeometry {
  guidePath: string;
  labels: GuideLabel[];
}

/** Paths are SVG path data in the coordinates of the drawing area. */
interface SketchBackground extends GuideGeometry {
  gridPath: string;
}

/** Returns the polyline of a check mark in the printed square `box`. */
export function getCheckMarkPoints({ x, y, w, h }: Rect): Point[] {
  return [
    { x: x + 0.2 * w, y: y + 0.52 * h },
    { x: x + 0.42 * w, y: y + 0.76 * h },
    { x: x + 0.82 * w, y: y + 0.24 * h },
  ];
}

function createLabel(text: string, x: number, baseline: number): GuideLabel {
  return { text, x, baseline, fontSize: GUIDE_FONT_SIZE };
}

function getGridOffsets(length: number): number[] {
  const cellCount = Math.round(length / GRID_SPACING);
  return Array.from(
    { length: cellCount - 1 },
    (_, index) => Math.round((10 * (index + 1) * length) / cellCount) / 10,
  );
}

function getNorthArrow({ width }: Size): GuideGeometry {
  const x = width - 27;
  return { guidePath: `M${x} 22l7 24l-7 -6l-7 6Z`, labels: [createLabel('N', x, 16)] };
}

/** Sides are lettered clockwise from the street side. */
function getBuildingSides({ width, height }: Size): GuideGeometry {
  const [left, right] = [Math.round(width * 0.27), Math.round(width * 0.73)];
  const [top, bottom] = [Math.round(height * 0.26), Math.round(height * 0.74)];
  return {
    guidePath: `M${left} ${top}H${right}V${bottom}H${left}Z`,
    labels: [
      createLabel('A (street)', width / 2, bottom + 14),
      createLabel('B', left - 10, height / 2 + 4),
      createLabel('C', width / 2, top - 7),
      createLabel('D', right + 10, height / 2 + 4),
    ],
  };
}

function getGuideGeometry(areaSize: Size, guide: SketchGuide): GuideGeometry {
  switch (guide) {
    case 'northArrow':
      return getNorthArrow(areaSize);
    case 'buildingSides':
      return getBuildingSides(areaSize);
    case 'none':
      return { guidePath: '', labels: [] };
  }
}

/** The printed form and the sketch pad both draw this, so strokes line up on either. */
export function getSketchBackground(areaSize: Size, guide: SketchGuide = 'none'): SketchBackground {
  const gridPath = [
    ...getGridOffsets(areaSize.width).map(x => `M${x} 0V${areaSize.height}`),
    ...getGridOffsets(areaSize.height).map(y => `M0 ${y}H${areaSize.width}`),
  ].join('');
  return { gridPath, ...getGuideGeometry(areaSize, guide) };
}
