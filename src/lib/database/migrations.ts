/**
 * The device schema, one entry per version. Append an entry for each change; never edit a released
 * one. Every table has an `owner_id`: an account's id, or `guest`. Times are epoch milliseconds.
 */
export const MIGRATIONS: string[] = [
  `CREATE TABLE cards (
    owner_id TEXT NOT NULL,
    word_id TEXT NOT NULL,
    state TEXT NOT NULL,
    ease_factor REAL NOT NULL,
    interval_days REAL NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    due_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    first_reviewed_at INTEGER,
    is_removed INTEGER NOT NULL,
    is_dirty INTEGER NOT NULL,
    merge_id INTEGER,
    PRIMARY KEY (owner_id, word_id)
  ) WITHOUT ROWID;
  CREATE INDEX dirty_cards ON cards (owner_id) WHERE is_dirty;
  CREATE TABLE review_logs (
    id TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    word_id TEXT NOT NULL,
    grade INTEGER NOT NULL,
    mode TEXT NOT NULL,
    reviewed_at INTEGER NOT NULL,
    is_dirty INTEGER NOT NULL,
    PRIMARY KEY (id, owner_id)
  );
  CREATE INDEX review_logs_by_time ON review_logs (owner_id, reviewed_at);
  CREATE INDEX dirty_review_logs ON review_logs (owner_id) WHERE is_dirty;
  CREATE TABLE owner_values (
    owner_id TEXT NOT NULL,
    name TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (owner_id, name)
  ) WITHOUT ROWID`,
  `CREATE TABLE lesson_completions (
    id TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    lesson_id TEXT NOT NULL,
    correct_count INTEGER NOT NULL,
    word_count INTEGER NOT NULL,
    completed_at INTEGER NOT NULL,
    is_dirty INTEGER NOT NULL,
    PRIMARY KEY (id, owner_id)
  )`,
  `CREATE TABLE test_attempts (
    id TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    level TEXT NOT NULL,
    score INTEGER NOT NULL,
    total INTEGER NOT NULL,
    answers_json TEXT NOT NULL,
    duration_seconds INTEGER NOT NULL,
    taken_at INTEGER NOT NULL,
    is_dirty INTEGER NOT NULL,
    PRIMARY KEY (id, owner_id)
  );
  CREATE TABLE unfinished_tests (owner_id TEXT PRIMARY KEY, test_json TEXT NOT NULL) WITHOUT ROWID`,
  'CREATE INDEX lesson_completions_by_time ON lesson_completions (owner_id, completed_at)',
  `CREATE TABLE unfinished_lessons (
    owner_id TEXT NOT NULL,
    lesson_id TEXT NOT NULL,
    meaning_language TEXT NOT NULL,
    attempt_json TEXT NOT NULL,
    PRIMARY KEY (owner_id, lesson_id)
  )`,
];
