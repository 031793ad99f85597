// `npm run backup -- OUTPUT_DIRECTORY`: copies the database and media, also while the server runs.
// The output has the layout of DATA_DIR.
import { copyFileSync, existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '../database/openDatabase.js';
import { MEDIA_DIRECTORIES_BY_TABLE } from '../media/createMediaStore.js';
import { getDataPaths, readDataPaths } from '../settings.js';
import { openExistingDatabase } from './openExistingDatabase.js';
import { runCommand, UsageError } from './runCommand.js';

function copyRecordFiles({ table, id }, source, output) {
  try {
    for (const directory of MEDIA_DIRECTORIES_BY_TABLE[table]) {
      mkdirSync(path.join(output.mediaDirectory, directory), { recursive: true });
      copyFileSync(
        path.join(source.mediaDirectory, directory, id),
        path.join(output.mediaDirectory, directory, id),
      );
    }
  } catch (error) {
    if (source.db.getValue(`SELECT 1 FROM ${table} WHERE id = ?`, id)) throw error;
    // A user deleted the record after the snapshot was taken.
    output.db.run(`DELETE FROM ${table} WHERE id = ?`, id);
  }
}

async function writeBackup(source, outputPaths) {
  await source.db.writeSnapshot(outputPaths.databasePath);
  const output = { ...outputPaths, db: openDatabase(outputPaths.databasePath) };
  for (const table of Object.keys(MEDIA_DIRECTORIES_BY_TABLE)) {
    for (const id of output.db.getValues(`SELECT id FROM ${table}`)) {
      copyRecordFiles({ table, id }, source, output);
    }
  }
  output.db.close();
}

await runCommand(async ([outputArgument]) => {
  if (!outputArgument) throw new UsageError('Usage: npm run backup -- OUTPUT_DIRECTORY');
  const outputDirectory = path.resolve(outputArgument);
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new UsageError(`OUTPUT_DIRECTORY ${outputDirectory} is not empty`);
  }

  const sourcePaths = readDataPaths(process.env);
  const source = { ...sourcePaths, db: openExistingDatabase(sourcePaths.databasePath) };

  // The backup gets its final name only once it is complete.
  mkdirSync(path.dirname(outputDirectory), { recursive: true });
  const temporaryDirectory = mkdtempSync(`${outputDirectory}.partial-`);
  try {
    await writeBackup(source, getDataPaths(temporaryDirectory));
    renameSync(temporaryDirectory, outputDirectory);
  } finally {
    source.db.close();
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
  console.log(`Backup written to ${outputDirectory}`);
});
