import { runTransaction, type SqliteConnection } from './Database';
import { readDocuments, writeDocuments } from './documentRepository';
import type { Catalog, LogbookChanges, LogbookState } from './types';

export async function readLogbook(
  connection: SqliteConnection,
  userId: string,
): Promise<LogbookState> {
  const [row] = await connection.getAllAsync<{ etag: string | null; body: string }>(
    'SELECT etag, body FROM snapshots WHERE user_id = ?',
    [userId],
  );
  return {
    catalog: row ? { etag: row.etag, body: JSON.parse(row.body) as Catalog } : null,
    serverCopies: await readDocuments(connection, 'server_submissions', userId),
    localCopies: await readDocuments(connection, 'local_submissions', userId),
  };
}

export function writeLogbook(
  connection: SqliteConnection,
  userId: string,
  { catalog, serverCopies, localCopies }: LogbookChanges,
): Promise<void> {
  return runTransaction(connection, async () => {
    if (catalog) {
      await connection.runAsync(
        'INSERT OR REPLACE INTO snapshots (user_id, etag, body) VALUES (?, ?, ?)',
        [userId, catalog.etag, JSON.stringify(catalog.body)],
      );
    } else if (catalog === null) {
      await connection.runAsync('DELETE FROM snapshots WHERE user_id = ?', [userId]);
    }
    await writeDocuments(connection, 'server_submissions', userId, serverCopies);
    await writeDocuments(connection, 'local_submissions', userId, localCopies);
  });
}
