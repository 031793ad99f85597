// Opens the SQLite database, migrates it and wraps it with a prepared-statement cache.
import { readdirSync, readFileSync } from 'node:fs';

import Database from 'better-sqlite3';

const MIGRATIONS_URL = new URL('./migrations/', import.meta.url);

// `user_version` is the number of migrations that have been applied.
function applyMigrations(connection) {
  const fileNames = readdirSync(MIGRATIONS_URL)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const version = connection.pragma('user_version', { simple: true });
  if (version > fileNames.length) {
    throw new Error(`Database schema version ${version} is newer than the supported ${fileNames.length}`);
  }
  for (const fileName of fileNames.slice(version)) {
    connection.exec(readFileSync(new URL(fileName, MIGRATIONS_URL), 'utf8'));
  }
  connection.pragma(`user_version = ${fileNames.length}`);
}

export function openDatabase(databasePath) {
  const connection = new Database(databasePath);
  connection.pragma('journal_mode = WAL');
  // A client discards a change once it is acknowledged, so every commit must reach the disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const transaction = connection.transaction((callback) => callback());
  transaction.immediate(() => applyMigrations(connection));

  const statements = new Map();
  function getStatement(sql) {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    return statements.get(sql);
  }

  return {
    getRow: (sql, ...parameters) =>
      getStatement(sql)
        .pluck(false)
        .get(...parameters),
    getRows: (sql, ...parameters) =>
      getStatement(sql)
        .pluck(false)
        .all(...parameters),
    getValue: (sql, ...parameters) =>
      getStatement(sql)
        .pluck()
        .get(...parameters),
    getValues: (sql, ...parameters) =>
      getStatement(sql)
        .pluck()
        .all(...parameters),
    run: (sql, ...parameters) => getStatement(sql).run(...parameters),
    runReadTransaction: (callback) => transaction.deferred(callback),
    runWriteTransaction: (callback) => transaction.immediate(callback),
    // All pages are copied in one step, because a write by another process restarts a partial copy.
    writeSnapshot: (outputPath) =>
      connection.backup(outputPath, { progress: ({ totalPages }) => totalPages }),
    close: () => connection.close(),
  };
}
