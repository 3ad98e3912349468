import { getEditableFields } from '../../../../../src/domain/fields/fieldLookup';
import { WORKSHEET_CODES } from '../../../../../src/domain/template';
import {
  findCellAtOffset,
  getFieldOrder,
} from '../../../../../src/screens/worksheet/fieldList/model/cellLookup';
import { createListCards } from '../../../../../src/screens/worksheet/fieldList/model/listCards';
import {
  createListLayout,
  getCardFrame,
} from '../../../../../src/screens/worksheet/fieldList/model/listLayout';
import {
  findFieldBounds,
  getJumpOffset,
  getRevealOffset,
} from '../../../../../src/screens/worksheet/fieldList/model/scrollOffsets';
import { getWorksheetTemplate } from '../../../../../src/templates/catalog';

const VIEWPORT_HEIGHT = 150;

function createPrintedLayout(templateCode) {
  const template = getWorksheetTemplate(templateCode);
  const rowCounts = Object.fromEntries(
    template.tables.map(table => [table.id, table.printedRowCount]),
  );
  const unitIds = template.fields
    .map(field => field.id)
    .filter(id => /^units\.\d+\.unit$/.test(id));
  const unitNames = Object.fromEntries(unitIds.map(id => [id, 'Engine']));
  return createListLayout(
    createListCards({ template, rowCounts, unitNames }),
    getCardFrame(320, 1),
  );
}

function getIds(fields) {
  return fields.map(field => field.id);
}

function getHiddenFieldIds(getOffset) {
  const layout = createPrintedLayout('CS-S');
  const fields = getFieldOrder(layout.cells).filter(field => field.type !== 'drawing');
  return getIds(fields).filter(fieldId => {
    const bounds = findFieldBounds(layout, fieldId);
    const offset = getOffset(bounds);
    return bounds.offset < offset || bounds.contentEnd > offset + VIEWPORT_HEIGHT;
  });
}

it.each(WORKSHEET_CODES.filter(code => code !== 'PAR'))(
  'lists every editable field of %s once, in form order',
  templateCode => {
    const expectedIds = getIds(getEditableFields(getWorksheetTemplate(templateCode)));

    expect(getIds(getFieldOrder(createPrintedLayout(templateCode).cells))).toEqual(expectedIds);
  },
);

// The form prints the counts unit by unit; the list groups them by round.
it('lists every editable field of PAR once', () => {
  const expectedIds = getIds(getEditableFields(getWorksheetTemplate('PAR')));

  expect(getIds(getFieldOrder(createPrintedLayout('PAR').cells)).sort()).toEqual(
    expectedIds.sort(),
  );
});

it('finds each cell by its first and last offset', () => {
  const cells = createPrintedLayout('CW-A').cells;

  for (const cell of cells) {
    expect(findCellAtOffset(cells, cell.offset)).toBe(cell);
    expect(findCellAtOffset(cells, cell.offset + cell.height - 1)).toBe(cell);
  }
});

it('shows the whole field after a jump in a short viewport', () => {
  expect(getHiddenFieldIds(bounds => getJumpOffset(bounds, VIEWPORT_HEIGHT))).toEqual([]);
});

it.each([0, 100_000])('reveals the whole field from offset %i', currentOffset => {
  expect(
    getHiddenFieldIds(bounds => getRevealOffset(bounds, VIEWPORT_HEIGHT, currentOffset)),
  ).toEqual([]);
});

it('does not scroll to an input that is already in view', () => {
  const cell = createPrintedLayout('CW-F').cells[3];

  expect(getRevealOffset(cell, 600, 40)).toBe(40);
});
