import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqliteConnection } from '@/offline/Database';

/** Opens real SQLite in memory, from the content of a database file if one is given. */
export async function openSqlite(fileContent?: Uint8Array) {
  const database = new (await initSqlJs()).Database(fileContent);
  const connection: SqliteConnection = {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync<Row>(source: string, parameters: Parameters<typeof database.run>[1]) {
      const rows: Row[] = [];
      database.each(
        source,
        parameters ?? [],
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
  return { ...connection, exportFile: () => database.export() };
}
