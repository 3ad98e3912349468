import type { BoardSection } from '../../domain/board/boardSections';
import type { Placement } from '../../domain/roster/placements';
import { splitIntoChunks, sumNumbers } from '../../domain/utils/arrays';

/** The tiles of one section on one line. */
export interface Segment {
  key: string;
  /** Set on the section's first segment, which has its heading. */
  section: BoardSection | null;
  placements: Placement[];
  /** In columns. The spans of a line add up to the column count. */
  span: number;
}

/** How many lines with a heading a tablet in landscape shows. */
const MAX_UNPACKED_LINE_COUNT = 7;

/** Half of a phone is too narrow for a heading with its supervisor. */
const MIN_PACKED_COLUMN_COUNT = 3;

/** Moves each section that fits into the free columns of the line before it. */
function packSegments(segments: Segment[], columnCount: number): Segment[][] {
  const lines: Segment[][] = [];
  for (const segment of segments) {
    const line = lines.at(-1) ?? [];
    const previous = line.at(-1);
    const freeCount = columnCount - sumNumbers(line.map(({ placements }) => placements.length));
    const isPackable = segment.section && segment.section.area !== 'released';
    if (previous?.section && isPackable && segment.placements.length <= freeCount) {
      previous.span -= freeCount;
      line.push({ ...segment, span: freeCount });
    } else {
      lines.push([{ ...segment }]);
    }
  }
  return lines;
}

/** Each section starts a line, unless a tablet's lines would then not all be in view. */
export function getTileLines(
  sections: BoardSection[],
  columnCount: number,
  areReleasedShown: boolean,
): Segment[][] {
  const segments = sections.flatMap(section => {
    const isCollapsed = section.area === 'released' && !areReleasedShown;
    const chunks = isCollapsed ? [[]] : splitIntoChunks(section.placements, columnCount);
    return chunks.map((placements, index) => ({
      key: `${section.key}/${index}`,
      section: index === 0 ? section : null,
      placements,
      span: columnCount,
    }));
  });
  return segments.length > MAX_UNPACKED_LINE_COUNT && columnCount >= MIN_PACKED_COLUMN_COUNT
    ? packSegments(segments, columnCount)
    : segments.map(segment => [segment]);
}
