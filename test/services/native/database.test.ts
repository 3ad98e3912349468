import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { openDatabaseAsync } from 'expo-sqlite';
import { recoverLatestArchive } from '../../../src/screens/recovery/openStore';
import { createDatabaseService } from '../../../src/services/native/database';
import { DamagedDatabaseError, EmptiedDatabaseError } from '../../../src/storage/errors';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { insertIncident } from '../../storage/support/builders';
import { setPlatform } from './support/platform';
import {
  CachesDirectoryPath,
  clearFileSystem,
  DocumentDirectoryPath,
  mkdir,
} from './support/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/reactNativeFs'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQLITE_DIRECTORY = `${DocumentDirectoryPath}/SQLite`;
const DAMAGED_CONTENT = 'not a database '.repeat(100);

const openConnections = new Set();

openDatabaseAsync.mockImplementation(async (databaseName, _options, directory) => {
  mkdirSync(directory, { recursive: true });
  const connection = openLibsqlConnection(`${directory}/${databaseName}`);
  openConnections.add(connection);
  return {
    ...connection,
    closeAsync: () => {
      openConnections.delete(connection);
      return connection.closeAsync();
    },
  };
});

function writeDatabaseFile(fileName) {
  mkdirSync(`${SQLITE_DIRECTORY}/current`, { recursive: true });
  writeFileSync(`${SQLITE_DIRECTORY}/current/${fileName}`, DAMAGED_CONTENT);
}

function getArchiveDirectory() {
  const archiveName = readdirSync(SQLITE_DIRECTORY).find(name => name.startsWith('damaged-'));
  return `${SQLITE_DIRECTORY}/${archiveName}`;
}

afterEach(async () => {
  await Promise.all([...openConnections].map(connection => connection.closeAsync()));
  openConnections.clear();
  clearFileSystem();
  jest.clearAllMocks();
});

it('excludes the directory from iCloud before it opens the database', async () => {
  await createDatabaseService().openRepository();

  expect(mkdir).toHaveBeenCalledWith(SQLITE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  expect(mkdir.mock.invocationCallOrder[0]).toBeLessThan(
    openDatabaseAsync.mock.invocationCallOrder[0],
  );
});

it('gives concurrent callers the same repository', async () => {
  const database = createDatabaseService();

  const [first, second] = await Promise.all([database.openRepository(), database.openRepository()]);

  expect(second).toBe(first);
});

it('opens on a retry after a failure', async () => {
  const database = createDatabaseService();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(database.openRepository()).rejects.toThrow('unable to open');

  await database.openRepository();

  expect(openConnections.size).toBe(1);
});

it('closes the connection to a damaged database', async () => {
  writeDatabaseFile('tailboard.db');

  await expect(createDatabaseService().openRepository()).rejects.toThrow(DamagedDatabaseError);

  expect(openConnections.size).toBe(0);
});

it('reports a database file that was truncated to 0 bytes', async () => {
  await (await createDatabaseService().openRepository()).checkpoint();
  await Promise.all([...openConnections].map(connection => connection.closeAsync()));
  writeFileSync(`${SQLITE_DIRECTORY}/current/tailboard.db`, '');

  await expect(createDatabaseService().openRepository()).rejects.toThrow(EmptiedDatabaseError);
});

describe.each(['ios', 'android'])('archiveDatabase on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it.each(['tailboard.db', 'tailboard.db-wal'])('keeps %s unchanged', async fileName => {
    writeDatabaseFile(fileName);

    await createDatabaseService().archiveDatabase();

    expect(readFileSync(`${getArchiveDirectory()}/${fileName}`, 'utf8')).toBe(DAMAGED_CONTENT);
  });

  it('copies the archived file to the cache, replacing an earlier copy', async () => {
    const database = createDatabaseService();
    writeDatabaseFile('tailboard.db');
    await database.archiveDatabase();
    const [archiveName] = await database.listArchives();

    await database.copyArchiveToCache(archiveName, 'exports/damaged.db');
    await database.copyArchiveToCache(archiveName, 'exports/damaged.db');

    expect(readFileSync(`${CachesDirectoryPath}/exports/damaged.db`, 'utf8')).toBe(DAMAGED_CONTENT);
  });

  it('recovers the archived incidents only once', async () => {
    const database = createDatabaseService();
    await insertIncident(await database.openRepository());
    await database.archiveDatabase();
    const repository = await database.openRepository();
    await recoverLatestArchive(database, repository);
    const [incident] = await repository.listIncidents();
    await repository.saveIncident({ ...incident, name: 'Renamed after the recovery' });

    await recoverLatestArchive(database, repository);

    expect(await repository.listIncidents()).toMatchObject([
      { name: 'Renamed after the recovery' },
    ]);
  });

  it('closes an open connection', async () => {
    const database = createDatabaseService();
    await database.openRepository();

    await database.archiveDatabase();

    expect(openConnections.size).toBe(0);
  });

  it('lets a new database open in place of the damaged one', async () => {
    const database = createDatabaseService();
    writeDatabaseFile('tailboard.db');
    await expect(database.openRepository()).rejects.toThrow(DamagedDatabaseError);

    await database.archiveDatabase();
    await database.openRepository();

    expect(openConnections.size).toBe(1);
  });
});
