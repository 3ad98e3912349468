import type { Field } from '../../src/domain/formModel/template';
import type { FieldCell, SectionDefinition } from '../schema';

export type SectionScope = Pick<SectionDefinition, 'id' | 'carriesOver'>;

/**
 * A time, count or single check box usually records an event of one period, so it carries over only
 * where its definition says so.
 */
function isCarriedByDefault(cell: FieldCell): boolean {
  if (cell.kind !== 'text') {
    return cell.kind === 'choice';
  }
  return !cell.formula && (cell.format === undefined || cell.format === 'phone');
}

/** Returns the properties that fields of every kind take from their cell. */
export function getFieldIdentity(
  cell: FieldCell,
  section: SectionScope,
): Pick<
  Field,
  'id' | 'section' | 'printedSection' | 'label' | 'row' | 'carriesOver' | 'carriesUntil'
> {
  const carriesOver = section.carriesOver && (cell.carriesOver ?? isCarriedByDefault(cell));
  return {
    id: `${cell.row?.id ?? cell.idPrefix ?? section.id}.${cell.id}`,
    section: cell.section ?? section.id,
    printedSection: cell.section && section.id,
    label: cell.label,
    row: cell.row,
    carriesOver: carriesOver || undefined,
    carriesUntil: cell.carriesUntil,
  };
}
