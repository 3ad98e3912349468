import fc from 'fast-check';
import { findField } from '../../../src/domain/fields/templateFields';
import { getMissingUnits } from '../../../src/domain/rollCall/missingMembers';
import { MIGRATIONS } from '../../../src/storage/migrations/migrations';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import {
  copyFixture,
  findChangedCells,
  getRoundResults,
  migrateFirstIncident,
  readVersion1Cells,
} from './version1Support';

const NUMBERS = [1, 2, 3];
const COUNT_COLUMNS = ['expectedCount', 'countedCount'];

const TEXTS_BY_FORMAT = {
  time: ['14:30', '00:05', '23:59', '1430', 'unk', '2027-01-09T14:30:10.000-06:00'],
  count: ['4', '4', '3', '0', 'unk', ' 004'],
  other: ['E4', 'e-4', 'Engine 1-1', 'Engine 11', ' Ladder 7 ', 'H₂S "≥" 10\n🔥'],
};

/** The boxes that become shared records. Few rows and names make them refer to each other often. */
const SHARED_FIELD_PATTERN =
  /^(setup|strategy|mayday[A-Z]\w+|(units|assignments|teams|mayday)\.[1-3]|rounds\.[1-3](\.units\.[1-3])?)\.[a-zA-Z.]+$/;

function createCells(periodId, samples) {
  const cells = samples.map(([{ templateCode, fieldId }, textIndex]) => {
    const { type, format, choiceGroup } = findField(getWorksheetTemplate(templateCode), fieldId);
    const text =
      type === 'checkbox' ? null : (TEXTS_BY_FORMAT[format] ?? TEXTS_BY_FORMAT.other)[textIndex];
    // A strategy has one mode. Any other one-of group keeps every box that version 1 stored.
    const isStrategyMode = choiceGroup?.id.startsWith('strategy.');
    const key = templateCode + (isStrategyMode ? choiceGroup.id : fieldId);
    return [key, { periodId, templateCode, fieldId, text }];
  });
  return [...new Map(cells).values()];
}

async function createVersion1Database(cellsByPeriod) {
  const connection = openLibsqlConnection();
  const at = '2027-01-09T21:00:00.000Z';
  await connection.execAsync(`${MIGRATIONS[0].script} PRAGMA user_version = 1;
    INSERT INTO incidents VALUES ('fire', 'Fire', NULL, 'op0', '${at}', '${at}');`);
  const insertCell = await connection.prepareAsync(
    'INSERT INTO field_values VALUES (?, ?, ?, ?, ?)',
  );
  for (const [index, cells] of cellsByPeriod.entries()) {
    await connection.execAsync(`INSERT INTO operational_periods VALUES ('op${index}', 'fire', ${index + 1},
      '2027-01-09T08:00:00.000-06:00', '2027-01-09T20:00:00.000-06:00', NULL, '${at}', '${at}')`);
    for (const { periodId, templateCode, fieldId, text } of cells) {
      const entryId = periodId + templateCode;
      await connection.execAsync(`INSERT OR IGNORE INTO worksheet_entries
        VALUES ('${entryId}', '${periodId}', '${templateCode}', 'inProgress', '${at}')`);
      await insertCell.executeAsync([entryId, fieldId, text, text === null ? 1 : null, at]);
    }
  }
  return connection;
}

/** Version 1's result of each round, from the cells alone. It shares no code with the app. */
function getVersion1Results(cells) {
  const parCells = cells.filter(cell => cell.templateCode === 'PAR');
  const values = Object.fromEntries(parCells.map(cell => [cell.fieldId, cell.text ?? true]));
  const rounds = NUMBERS.filter(round =>
    parCells.some(cell => cell.fieldId.startsWith(`rounds.${round}.`)),
  );
  const readCounts = (round, unit) =>
    COUNT_COLUMNS.map(id => values[`rounds.${round}.units.${unit}.${id}`]);

  function isMember(round, unit) {
    const [expected, counted] = readCounts(round, unit);
    if (expected || counted) {
      return counted !== undefined || expected !== '0';
    }
    const isOpen = round === rounds.at(-1) && !values[`rounds.${round}.completedAt`];
    const hasEarlierCount = NUMBERS.some(
      earlier => earlier < round && readCounts(earlier, unit).some(Boolean),
    );
    return (
      values[`units.${unit}.unit`] &&
      !values[`units.${unit}.released`] &&
      (isOpen || hasEarlierCount)
    );
  }

  return rounds.map(round => {
    const counts = NUMBERS.filter(unit => isMember(round, unit)).map(unit =>
      readCounts(round, unit),
    );
    const differences = counts
      .filter(([, counted]) => counted)
      .map(([expected, counted]) => expected - counted);
    const missingCount = differences
      .filter(value => value > 0)
      .reduce((sum, value) => sum + value, 0);
    const formatUnits = (count, status) =>
      count > 0 && `${count} unit${count > 1 ? 's' : ''} ${status}`;
    const parts = [
      missingCount > 0 && `${missingCount} missing`,
      formatUnits(counts.length - differences.length, 'not answered'),
      formatUnits(differences.filter(Number.isNaN).length, 'unconfirmed'),
    ];
    return parts.filter(Boolean).join(', ') || (counts.length > 0 ? 'All accounted for' : '');
  });
}

let periodsArbitrary;

beforeAll(async () => {
  const fields = await readVersion1Cells(openLibsqlConnection(copyFixture('version1Full.db')));
  const sharedFields = fields.filter(({ fieldId }) => SHARED_FIELD_PATTERN.test(fieldId));
  const field = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.constantFrom(...sharedFields.filter(item => item.templateCode === 'PAR')),
    },
    { weight: 2, arbitrary: fc.constantFrom(...sharedFields) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(...fields.filter(item => item.templateCode !== 'PAR')),
    },
  );
  const samples = fc.array(fc.tuple(field, fc.nat(5)), { maxLength: 80, size: 'max' });
  periodsArbitrary = fc
    .array(samples, { minLength: 1, maxLength: 3 })
    .map(periods =>
      periods.map((periodSamples, index) => createCells(`op${index}`, periodSamples)),
    );
});

function checkMigration(assertResult) {
  const property = fc.asyncProperty(periodsArbitrary, async cellsByPeriod => {
    const { data } = await migrateFirstIncident(await createVersion1Database(cellsByPeriod));
    assertResult(cellsByPeriod, data);
  });
  return fc.assert(property, { seed: 1, numRuns: Number(process.env.MIGRATION_RUN_COUNT ?? 100) });
}

it(
  'shows random version 1 values in the same boxes',
  () =>
    checkMigration((cellsByPeriod, data) => {
      expect(findChangedCells(cellsByPeriod.flat(), data)).toEqual([]);
    }),
  180_000,
);

it(
  'gives random version 1 rounds the same results',
  () =>
    checkMigration((cellsByPeriod, data) => {
      const results = data.periods.map(({ id }) =>
        Object.values(getRoundResults(data, id)).map(texts => texts.at(-1)),
      );

      expect(results).toEqual(cellsByPeriod.map(getVersion1Results));
    }),
  180_000,
);

// Version 1 rewrote "007" as "7" on blur, so it stored leading zeros only after a kill.
it('raises the shortfall of a count that a kill left with leading zeros', async () => {
  const cells = Object.entries({
    'units.1.unit': 'L7',
    'rounds.1.units.1.expectedCount': '8',
    'rounds.1.units.1.countedCount': '007',
  }).map(([fieldId, text]) => ({ periodId: 'op0', templateCode: 'PAR', fieldId, text }));

  const { data } = await migrateFirstIncident(await createVersion1Database([cells]));

  expect(getMissingUnits(data)).toMatchObject([{ name: 'L7', missingCount: 1 }]);
});
