import { readFileSync } from 'node:fs';
import { getPeriodContent } from '../../../src/domain/records/periodContent';
import { getWorksheetValues } from '../../../src/domain/records/worksheetView';
import { getParClock } from '../../../src/domain/rollCall/parClock';
import { findOpenRound } from '../../../src/domain/rollCall/rounds';
import { getUnits } from '../../../src/domain/roster/units';
import { writeExportFile } from '../../../src/export/exportFile';
import { exportPackage, readIncidentPackage } from '../../../src/redux/share/thunks';
import { MigrationError } from '../../../src/storage/errors';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { readPdfText } from '../../export/support/readPdf';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { launchStore } from '../../redux/support/storeFixture';
import { advanceTimersAutomatically } from '../../support/clock';
import { createFakeFiles } from '../../support/fakeServices';
import expected from '../fixtures/version1.json';
import expectedRoundResults from '../fixtures/version1FullRounds.json';
import { readStoredContent } from '../support/repositories';
import {
  copyFixture,
  findChangedCells,
  getRoundResults,
  migrateFirstIncident,
  readVersion1Cells,
} from './version1Support';

beforeAll(advanceTimersAutomatically);

async function readSchema(connection) {
  await openSqliteRepository(connection);
  return connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe('version1.db', () => {
  let connection;

  beforeEach(() => {
    connection = openLibsqlConnection(copyFixture('version1.db'));
  });

  it('keeps its settings', async () => {
    const repository = await openSqliteRepository(connection);

    expect(await repository.getSettings()).toEqual(expected.settings);
  });

  it('keeps its incidents and periods', async () => {
    const store = await launchStore({ repository: await openSqliteRepository(connection) });

    expect(Object.values(store.getState().incidents.summaries)).toMatchObject(
      expected.incidents.map(incident => ({
        ...incident,
        periods: expected.periodRecords
          .map(record => record.period)
          .filter(period => period.incidentId === incident.id),
      })),
    );
  });

  it('keeps its worksheet, with the sketch and its cached PNG', async () => {
    const [{ period, content }] = expected.periodRecords;
    const { status, values, drawings } = content.worksheets['CW-F'];

    const { worksheets } = await readStoredContent(
      await openSqliteRepository(connection),
      period.id,
    );

    expect(worksheets['CW-F']).toMatchObject({ status, values, drawings });
  });

  it('keeps its checklist, with checks, notes and log', async () => {
    const [{ period, content }] = expected.periodRecords;
    const { officerName, homeAgency, checks, log } = content.checklists.IC;
    const entries = log.map(({ id, taskId, action, at, text }) => ({
      id,
      taskId,
      action,
      at,
      text,
    }));

    const { checklists } = await readStoredContent(
      await openSqliteRepository(connection),
      period.id,
    );

    expect(checklists.IC).toMatchObject({ officerName, homeAgency, checks, log: entries });
  });

  it('gets the schema of a new database', async () => {
    expect(await readSchema(connection)).toEqual(await readSchema(openLibsqlConnection()));
  });
});

describe('a migration that fails', () => {
  let databasePath, connection;

  beforeEach(async () => {
    databasePath = copyFixture('version1.db');
    connection = openLibsqlConnection(databasePath);
    await connection.execAsync('PRAGMA journal_mode = WAL');
  });

  function openWithFault() {
    return openSqliteRepository(injectFaults(connection, sql => sql.includes('DROP TABLE')));
  }

  it('rejects with a MigrationError', async () => {
    await expect(openWithFault()).rejects.toBeInstanceOf(MigrationError);
  });

  it('leaves the file byte for byte as it was', async () => {
    const expectedBytes = readFileSync(databasePath);

    await openWithFault().catch(() => {});
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');

    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  });
});

describe('version1Full.db, with every field filled and PAR rounds in three periods', () => {
  let cells, logTexts, repository, incident, data;

  beforeAll(async () => {
    const connection = openLibsqlConnection(copyFixture('version1Full.db'));
    cells = await readVersion1Cells(connection);
    logTexts = await connection.getAllAsync(
      `SELECT text FROM activity_log_entries
       UNION SELECT officer_name FROM checklist_runs UNION SELECT home_agency FROM checklist_runs`,
      [],
    );
    ({ repository, incident, data } = await migrateFirstIncident(connection));
  });

  it('has every word in its package', async () => {
    const files = createFakeFiles();
    const { dispatch } = await launchStore({ repository, files });
    const file = await dispatch(exportPackage(await dispatch(readIncidentPackage(incident.id))));
    const monitor = { signal: new AbortController().signal, onProgress: () => {} };

    const { sharedFile } = await writeExportFile(file, files, monitor);

    const printedText = await readPdfText(files.cacheFiles.get(sharedFile.cachePath));
    // A narrow box breaks a word after its hyphen.
    const printedWords = new Set(printedText.replace(/\b- /g, '-').split(/[\s,]+/));
    // Each text in the fixture is one distinct word. The next test covers times and counts.
    const words = [...cells, ...logTexts].flatMap(
      ({ text }) => text?.trim().match(/^(?!2027)\S*[^\d\s:.]\S*$/) ?? [],
    );
    expect(words.length).toBeGreaterThan(1500);
    expect(words.filter(word => !printedWords.has(word))).toEqual([]);
  });

  it('shows every value in the same box', () => {
    expect(cells.length).toBeGreaterThan(3000);
    expect(findChangedCells(cells, data)).toEqual([]);
  });

  it('has the same PAR results', () => {
    expect(incident.periods.map(({ id }) => getRoundResults(data, id))).toEqual(
      expectedRoundResults,
    );
  });

  it('has every sketch', () => {
    const { worksheets } = getPeriodContent(data, incident.periods[0].id);

    const drawings = Object.values(worksheets).flatMap(entry => Object.values(entry.drawings));

    expect(drawings.map(drawing => drawing.strokes.length)).toEqual(Array(6).fill(2));
  });

  it('dates times on both sides of midnight', () => {
    expect(getWorksheetValues(data, 'full-op2', 'CW-F')).toMatchObject({
      'benchmarks.underControl': '2027-01-09T23:50:00.000-06:00',
      'assignments.1.out': '2027-01-10T00:20:00.000-06:00',
    });
  });

  it('makes one unit of a name that two periods spell differently', () => {
    const units = getUnits(data).filter(unit => /^engine 4$/i.test(unit.name));

    expect(units).toMatchObject([{ name: 'ENGINE 4', crewCount: 4 }]);
  });

  it('reports a member whom no later round accounted for', () => {
    expect(incident.alerts.missingUnits).toContainEqual(
      expect.objectContaining({ name: 'Ladder 7', location: 'Division 2', missingCount: 1 }),
    );
  });

  it('continues the round that was open', () => {
    expect(findOpenRound(data).members.map(member => member.status)).toEqual([
      'accounted',
      'unanswered',
    ]);
  });

  it('keeps the PAR clock running from the latest round', () => {
    expect(getParClock(data)).toMatchObject({
      intervalMinutes: 20,
      startedAt: findOpenRound(data).calledAt,
    });
  });
});
