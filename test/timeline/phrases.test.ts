import { getEditableFields } from '../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createScene } from '../records/scene';
import { getEvents } from './timelineScene';

/** Each time is unique, so that it identifies its box. */
function getSampleValue({ type, format, label, order }) {
  if (format === 'time') {
    return new Date(Date.UTC(2027, 0, 8, 0, order)).toISOString();
  }
  return type === 'checkbox' || (format === 'count' ? '4' : `<${label}>`);
}

/** Fills the fields outside tables and the first row of each table, where `shouldFill` agrees. */
async function fillWorksheet(code, shouldFill) {
  const scene = await createScene();
  const fields = getEditableFields(getWorksheetTemplate(code)).filter(
    field => field.type !== 'drawing' && (field.row?.number ?? 1) === 1 && shouldFill(field),
  );
  const unitFields = fields.filter(field => !/^rounds\.1\.units\.(?!1\.)/.test(field.id));
  scene.setValues(
    code,
    Object.fromEntries(unitFields.map(field => [field.id, getSampleValue(field)])),
  );
  return { fields, events: getEvents(scene) };
}

describe.each(WORKSHEET_CODES)('%s', code => {
  it('gives one event for each time that is not planned', async () => {
    const { fields, events } = await fillWorksheet(code, field => field.format === 'time');

    const expectedTimes = fields.filter(field => !field.isPlanned).map(getSampleValue);
    expect(events.map(event => event.at)).toEqual(expectedTimes.sort());
  });

  it('words each event with its row filled, and with only the time', async () => {
    const filled = await fillWorksheet(code, () => true);
    const blank = await fillWorksheet(code, field => field.format === 'time');

    const lines = filled.events.map(({ at, text }) => {
      const blankText = blank.events.find(event => event.at === at)?.text ?? text;
      return blankText === text ? text : `${text} | ${blankText}`;
    });
    expect(lines.join('\n')).toMatchSnapshot();
  });
});
