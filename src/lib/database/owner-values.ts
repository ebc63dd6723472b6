import type { SqlExecutor } from './database';

/** Reads a small JSON value of one owner, such as the cached account. Returns null when absent. */
export async function readOwnerValue<Value>(
  executor: SqlExecutor,
  ownerId: string,
  name: string,
): Promise<Value | null> {
  const [row] = await executor.select<{ value_json: string }>(
    'SELECT value_json FROM owner_values WHERE owner_id = ? AND name = ?',
    [ownerId, name],
  );
  return row ? (JSON.parse(row.value_json) as Value) : null;
}

export function writeOwnerValue(
  executor: SqlExecutor,
  ownerId: string,
  name: string,
  value: unknown,
): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO owner_values VALUES (?, ?, ?)', [
    ownerId,
    name,
    JSON.stringify(value),
  ]);
}
