import {
  getBlankFileName,
  getFormFileName,
  getLogTextFileName,
  getPackageFileName,
} from '../../src/export/fileNames';
import { createChecklistForm, createPeriod, createWorksheetForm } from './support/sampleForms';

function getFileName(name, number) {
  return getPackageFileName({
    incident: { name, number },
    periods: [createPeriod(1), createPeriod(3)],
  });
}

it.each([
  ['Warehouse Fire', '27-000412', 'warehouse-fire_27-000412_package.pdf'],
  ['I-95 #2 50%', '27/001', 'i-95-2-50_27-001_package.pdf'],
  ['Elm St.', null, 'elm-st_package.pdf'],
  ['Peña Đường Łódź', 'CA-LAC-01', 'pena-duong-lodz_CA-LAC-01_package.pdf'],
  ['O’Brien Ranch', '#?', 'obrien-ranch_package.pdf'],
  ['Пожар на складе', null, 'incident_2027-01-09_package.pdf'],
  ['Склад 5', null, '5_2027-01-09_package.pdf'],
  ['火災', '27-9', 'incident_27-9_package.pdf'],
  ['../../notes', '..\\1', 'notes_1_package.pdf'],
])('names the package of "%s" with number "%s" %s', (name, number, expectedFileName) => {
  expect(getFileName(name, number)).toBe(expectedFileName);
});

it('limits the name part to 60 characters', () => {
  const fileName = getFileName('a'.repeat(120), null);

  expect(fileName).toBe(`${'a'.repeat(60)}_package.pdf`);
});

it('names a form after its incident, period and code', () => {
  const fileName = getFormFileName(createWorksheetForm('CW-F'));

  expect(fileName).toBe('warehouse-fire_27-000412_OP1_CW-F_worksheet.pdf');
});

it('gives the text log a text extension', () => {
  const fileName = getLogTextFileName(createChecklistForm('SOFR', []));

  expect(fileName).toBe('warehouse-fire_27-000412_OP1_SOFR_214-log.txt');
});

it('names a blank form after its code and title', () => {
  expect(getBlankFileName('CW-F')).toBe('CW-F_fire-structural_blank.pdf');
});
