import { Database, runTransaction, type SqliteConnection } from './Database';

/** Entry `n` upgrades schema version `n` to `n + 1`. Never edit a released entry. */
const MIGRATIONS = [
  `
  CREATE TABLE snapshots (user_id TEXT PRIMARY KEY, etag TEXT, body TEXT NOT NULL);
  CREATE TABLE server_submissions (
    user_id TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (user_id, id)
  );
  CREATE TABLE local_submissions (
    user_id TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (user_id, id)
  );
  CREATE TABLE local_problem_reports (
    user_id TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (user_id, id)
  );
  `,
];

export async function migrateDatabase(connection: SqliteConnection): Promise<Database> {
  // Overwrites deleted content, so that a redacted answer does not remain in the file.
  await connection.execAsync('PRAGMA secure_delete = ON');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version=${version} is newer than supported ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return new Database(connection);
}
