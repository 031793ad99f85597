// Opens the server's database for a maintenance command, which must never create an empty one.
import { existsSync } from 'node:fs';

import { openDatabase } from '../database/openDatabase.js';
import { UsageError } from './runCommand.js';

export function openExistingDatabase(databasePath) {
  if (!existsSync(databasePath)) {
    throw new UsageError(`No database at ${databasePath}. Set DATA_DIR to the server's data directory.`);
  }
  return openDatabase(databasePath);
}
