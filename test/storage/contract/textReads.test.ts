import {
  buildNoteChange,
  buildPeriod,
  buildStrokesChange,
  buildTimestamp,
  buildValuesChange,
  insertIncident,
  STROKE,
} from '../support/builders';
import { REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: reads across periods', (_name, openRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
    await insertIncident(repository, 'flood');
    await repository.addPeriod(buildPeriod('fire-op2'), buildTimestamp('09:00'));
    await repository.saveChanges([
      buildValuesChange({ unit: 'Engine 1' }),
      buildValuesChange({ unit: 'Engine 2' }, { periodId: 'fire-op2' }),
      buildValuesChange({ unit: 'Boat 1' }, { periodId: 'flood-op1' }),
      buildValuesChange({ leader: 'Okafor' }, { templateCode: 'PAR' }),
      buildStrokesChange([STROKE]),
      buildNoteChange(1, 'Roof collapse'),
    ]);
  });

  function getUnits(records) {
    return records.map(({ content }) => content.worksheets['CW-F'].values.unit);
  }

  it("lists one incident's text in period order", async () => {
    expect(getUnits(await repository.listPeriodText(['fire']))).toEqual(['Engine 1', 'Engine 2']);
  });

  it('lists the text of several incidents in id order', async () => {
    const records = await repository.listPeriodText(['flood', 'fire']);

    expect(getUnits(records)).toEqual(['Engine 1', 'Engine 2', 'Boat 1']);
  });

  it('includes log entries', async () => {
    const [{ content }] = await repository.listPeriodText(['fire']);

    expect(content.checklists.IC.log).toMatchObject([{ text: 'Roof collapse' }]);
  });

  it('omits drawings', async () => {
    const [{ content }] = await repository.listPeriodText(['fire']);

    expect(content.worksheets['CW-F'].drawings).toEqual({});
  });

  it('lists every period with only the requested worksheet', async () => {
    const records = await repository.listWorksheetText('fire', 'PAR');

    expect(records.map(({ content }) => Object.keys(content.worksheets))).toEqual([['PAR'], []]);
  });
});
