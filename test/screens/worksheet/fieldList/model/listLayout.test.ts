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
  getJumpOffset,
  getRevealOffset,
} from '../../../../../src/screens/worksheet/fieldList/model/scrollOffsets';
import { getWorksheetTemplate } from '../../../../../src/templates/catalog';

const VIEWPORT_HEIGHT = 150;

function createPrintedCells(templateCode) {
  const template = getWorksheetTemplate(templateCode);
  const rowCounts = Object.fromEntries(
    template.tables.map(table => [table.id, table.printedRowCount]),
  );
  const unitIds = template.fields
    .map(field => field.id)
    .filter(id => /^units\.\d+\.unit$/.test(id));
  const unitNames = Object.fromEntries(unitIds.map(id => [id, 'Engine']));
  return createListLayout(createListCards({ template, rowCounts, unitNames }), getCardFrame(320, 1))
    .cells;
}

function getIds(fields) {
  return fields.map(field => field.id);
}

function getHiddenInputKeys(getOffset) {
  return createPrintedCells('CW-F')
    .filter(cell => cell.item.kind === 'input')
    .filter(
      cell => cell.offset < getOffset(cell) || cell.contentEnd > getOffset(cell) + VIEWPORT_HEIGHT,
    )
    .map(cell => cell.item.key);
}

it.each(WORKSHEET_CODES.filter(code => code !== 'PAR'))(
  'lists every editable field of %s once, in form order',
  templateCode => {
    const expectedIds = getIds(getEditableFields(getWorksheetTemplate(templateCode)));

    expect(getIds(getFieldOrder(createPrintedCells(templateCode)))).toEqual(expectedIds);
  },
);

// The form prints the counts unit by unit; the list groups them by round.
it('lists every editable field of PAR once', () => {
  const expectedIds = getIds(getEditableFields(getWorksheetTemplate('PAR')));

  expect(getIds(getFieldOrder(createPrintedCells('PAR'))).sort()).toEqual(expectedIds.sort());
});

it('finds each cell by its first and last offset', () => {
  const cells = createPrintedCells('CW-A');

  for (const cell of cells) {
    expect(findCellAtOffset(cells, cell.offset)).toBe(cell);
    expect(findCellAtOffset(cells, cell.offset + cell.height - 1)).toBe(cell);
  }
});

it('shows the whole input after a jump in a short viewport', () => {
  expect(getHiddenInputKeys(cell => getJumpOffset(cell, VIEWPORT_HEIGHT))).toEqual([]);
});

it.each([0, 100_000])('reveals the whole input from offset %i', currentOffset => {
  expect(getHiddenInputKeys(cell => getRevealOffset(cell, VIEWPORT_HEIGHT, currentOffset))).toEqual(
    [],
  );
});

it('does not scroll to an input that is already in view', () => {
  const cell = createPrintedCells('CW-F')[3];

  expect(getRevealOffset(cell, 600, 40)).toBe(40);
});
