import { readFileSync } from 'node:fs';
import { importFile, openFile } from '../../../src/redux/incidentFile/importThunks';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { launchStore } from '../../redux/support/storeFixture';

const killProcess = () => process.kill(process.pid, 'SIGKILL');

/** Kills this process before the import's database call `killCallNumber`, or after the last. */
async function importUntilKilled({ databasePath, filePath, killCallNumber }) {
  let remainingCallCount = Infinity;
  const connection = injectFaults(
    openLibsqlConnection(databasePath),
    () => --remainingCallCount === 0 && killProcess(),
  );
  const store = await launchStore({ repository: await openSqliteRepository(connection) });
  // A tiny page cache spills uncommitted pages to the WAL, as a large import does.
  await connection.execAsync('PRAGMA cache_size = 1');
  const text = readFileSync(filePath, 'utf8');
  const incomingFile = {
    byteCount: text.length,
    readText: async () => text,
    discard: async () => {},
  };
  const monitor = { signal: new AbortController().signal, onProgress: () => {} };
  const file = await store.dispatch(openFile(incomingFile, monitor));

  remainingCallCount = killCallNumber;
  await store.dispatch(importFile(file, monitor));
  killProcess();
}

importUntilKilled(JSON.parse(process.argv[2]));
