/** Reads and writes the tables that hold one JSON document per user and id. */
import type { SqliteConnection } from './Database';

type DocumentTable = 'server_submissions' | 'local_submissions' | 'local_problem_reports';

export async function readDocuments<Document extends { id: string }>(
  connection: SqliteConnection,
  table: DocumentTable,
  userId: string,
): Promise<Map<string, Document>> {
  const rows = await connection.getAllAsync<{ id: string; body: string }>(
    `SELECT id, body FROM ${table} WHERE user_id = ? ORDER BY rowid`,
    [userId],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.body) as Document]));
}

/** Uses at most two statements, since each one is a round trip to another thread. */
export async function writeDocuments(
  connection: SqliteConnection,
  table: DocumentTable,
  userId: string,
  documentById: ReadonlyMap<string, { id: string } | null> = new Map(),
): Promise<void> {
  const documents = [...documentById.values()].filter((document) => document !== null);
  const deletedIds = [...documentById.keys()].filter((id) => documentById.get(id) === null);
  if (documents.length > 0) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (user_id, id, body)
       SELECT ?, json_extract(value, '$.id'), value FROM json_each(?)`,
      [userId, JSON.stringify(documents)],
    );
  }
  if (deletedIds.length > 0) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE user_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [userId, JSON.stringify(deletedIds)],
    );
  }
}
