import { openSqlConnection } from '@tests/support/sql-connection';

import { createDatabase } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const INSERT_NOTE = 'INSERT INTO notes (text) VALUES (?)';

test('a later migration keeps the rows of an earlier version', async () => {
  const connection = await openSqlConnection();
  await (await createDatabase(connection, [CREATE_NOTES])).run(INSERT_NOTE, ['kept']);

  const database = await createDatabase(connection, [
    CREATE_NOTES,
    'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7',
  ]);

  expect(await database.select('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 7 }]);
});

test('a migration that fails halfway can be applied again', async () => {
  const connection = await openSqlConnection();
  await expect(createDatabase(connection, [`${CREATE_NOTES}; NOT SQL`])).rejects.toThrow();

  const database = await createDatabase(connection, [CREATE_NOTES]);

  expect(await database.select('SELECT * FROM notes')).toEqual([]);
});

test('a failed transaction does not undo a write made at the same time', async () => {
  const database = await createDatabase(await openSqlConnection(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run(INSERT_NOTE, ['undone']);
      throw new Error('interrupted');
    }),
    database.run(INSERT_NOTE, ['kept']),
  ]);

  expect(await database.select('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
