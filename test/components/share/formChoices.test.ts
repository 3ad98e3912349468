import { getFormChoices } from '../../../src/components/share/formChoices';
import { createPeriod } from '../../export/support/sampleForms';

const period = createPeriod(1);

it("gives a position's worksheet and checklist different titles", () => {
  const choices = getFormChoices(['SOFR', 'CS-S', 'CW-F'].map(code => ({ period, code })));

  expect(choices.map(choice => choice.title)).toEqual([
    'Fire/Structural',
    'Safety Officer worksheet',
    'Safety Officer checklist',
  ]);
});

it.each([
  [[1, 2, 3], 'OP 1, 2, 3'],
  [[2, 3, 4, 5], 'OP 2–5'],
  [[1, 2, 3, 5], 'OP 1, 2, 3, 5'],
])('lists the periods %j as "%s"', (indexes, expectedSubtitle) => {
  const [choice] = getFormChoices(
    indexes.map(index => ({ period: createPeriod(index), code: 'PAR' })),
  );

  expect(choice.subtitle).toBe(expectedSubtitle);
});

it.each([
  ['CW-L', {}, 'holds suspect details'],
  ['CW-M', {}, 'holds patient details'],
  ['CS-S', {}, 'holds injury details'],
  ['CW-F', { 'mayday.1.name': 'FF Diaz' }, 'holds Mayday details'],
  ['CW-F', { 'sizeUp.address': '410 Dock Street' }, undefined],
])('gives %s with values %j the warning %s', (code, values, expectedWarning) => {
  expect(getFormChoices([{ period, code, values }])[0].warning).toBe(expectedWarning);
});
