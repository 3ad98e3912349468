import { storeSampleIncidents } from '../../../dev/samples/storeSampleIncidents';
import { getEnteredText } from '../../../src/domain/records/enteredText';
import { createIncidentData } from '../../../src/domain/records/incidentData';
import { getPeriodContent } from '../../../src/domain/records/periodContent';
import { createMemoryRepository } from '../../fakes/memoryRepository';

function getValuesByCode({ worksheets }) {
  return Object.entries(worksheets).map(([code, { values }]) => [code, values]);
}

it.each(['sample-fire', 'sample-flood', 'sample-bus-crash'])(
  'has the values that the worksheets of %s show',
  async incidentId => {
    const repository = createMemoryRepository();
    await storeSampleIncidents(repository);
    const { periods } = (await repository.listIncidents()).find(({ id }) => id === incidentId);
    const period = periods.at(-1);
    const data = createIncidentData(periods, [
      ...(await repository.readRecords(periods.map(({ id }) => id))),
      ...(await repository.readStrokes(period.id)),
    ]);

    const { content } = getEnteredText(data, period);

    expect(getValuesByCode(content)).toEqual(getValuesByCode(getPeriodContent(data, period.id)));
  },
);
