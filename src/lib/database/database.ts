import type { SqlConnection, SqlValue } from '@/lib/services/types';

export interface SqlExecutor {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Runs `work` atomically. It must use `transaction`, since calls on the database wait for it. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Applies the `migrations` that this database has not seen. The array is append-only. */
async function applyMigrations(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Migrates `connection` and serializes its use, so that no query joins another's transaction. */
export async function createDatabase(
  connection: SqlConnection,
  migrations: string[],
): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL');
  await applyMigrations(connection, migrations);

  const executor: SqlExecutor = {
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    select: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    run: (sql, parameters) => enqueue(() => executor.run(sql, parameters)),
    select: (sql, parameters) => enqueue(() => executor.select(sql, parameters)),
    runTransaction: (work) => enqueue(() => runAtomically(connection, () => work(executor))),
  };
}
