export class DamagedDatabaseError extends Error {
  constructor(detail: string) {
    super(`The database file is corrupt: ${detail}`);
    this.name = 'DamagedDatabaseError';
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
