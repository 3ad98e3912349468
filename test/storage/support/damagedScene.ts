import { flushChanges } from '../../../src/redux/records/editThunks';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { createScene, DAY_PERIOD } from '../../records/scene';
import { launchStore } from '../../redux/support/storeFixture';

/** A Scene on real SQLite, with a function that makes some of its stored records unreadable. */
export async function createSqliteScene() {
  const connection = openLibsqlConnection();
  const scene = await createScene(DAY_PERIOD, await openSqliteRepository(connection));

  /** Damages the rows that match `whereSql`, and launches a store that has loaded no record. */
  async function damageRecords(whereSql) {
    await scene.dispatch(flushChanges());
    await connection.execAsync(`UPDATE records SET record_values = 'x' WHERE ${whereSql}`);
    scene.store = await launchStore(scene);
  }

  return { scene, connection, damageRecords };
}
