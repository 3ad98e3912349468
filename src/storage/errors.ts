export class DamagedDatabaseError extends Error {
  constructor(detail: string) {
    super(`The database file is corrupt: ${detail}`);
    this.name = 'DamagedDatabaseError';
  }
}

/** The file exists but holds no database, as after its truncation to 0 bytes. */
export class EmptiedDatabaseError extends DamagedDatabaseError {
  constructor() {
    super('a database that was in use has no tables');
    this.name = 'EmptiedDatabaseError';
  }
}

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`Database version ${databaseVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** The migration was rolled back, so the file is as the previous release left it. */
export class MigrationError extends Error {
  constructor(targetVersion: number, cause: unknown) {
    super(`Migration to version ${targetVersion} failed: ${String(cause)}`);
    this.name = 'MigrationError';
  }
}
