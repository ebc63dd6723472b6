import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/services/types';

const sqlModule = initSqlJs();

/** Opens an empty in-memory SQLite database behind the methods that the app uses. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = new (await sqlModule).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      const statement = database.prepare(sql, parameters);
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
