import type { Field } from '../../src/domain/template';
import type { FieldCell, SectionDefinition } from '../schema';

export type SectionScope = Pick<SectionDefinition, 'id' | 'carriesOver'>;

/**
 * Yesterday's events must not read as today's. Times never carry over; a count or a single check
 * box usually records an event, so it carries over only where its definition says so.
 */
function isCarriedOver(cell: FieldCell, section: SectionScope): boolean {
  if (!section.carriesOver) {
    return false;
  }
  if (cell.kind !== 'text') {
    return cell.carriesOver ?? cell.kind === 'choice';
  }
  if (cell.formula || cell.format === 'time' || cell.format === 'timestamp') {
    return false;
  }
  return cell.carriesOver ?? cell.format !== 'count';
}

/** Returns the properties that fields of every kind take from their cell. */
export function getFieldIdentity(
  cell: FieldCell,
  section: SectionScope,
): Pick<Field, 'id' | 'section' | 'printedSection' | 'label' | 'row' | 'carriesOver'> {
  return {
    id: `${cell.row?.id ?? cell.idPrefix ?? section.id}.${cell.id}`,
    section: cell.section ?? section.id,
    printedSection: cell.section && section.id,
    label: cell.label,
    row: cell.row,
    carriesOver: isCarriedOver(cell, section) || undefined,
  };
}
