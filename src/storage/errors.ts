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
