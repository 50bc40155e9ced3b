export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Serialises access to one connection, on which concurrent transactions would fail. */
export class Database {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqliteConnection) {}

  /** Runs `operation` after all earlier operations have ended. */
  runExclusively<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(() => operation(this.connection));
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}

export async function runTransaction(
  connection: SqliteConnection,
  operation: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN');
  try {
    await operation();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
