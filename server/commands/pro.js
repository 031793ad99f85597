// `npm run pro -- EMAIL on|off`: grants or ends Pro for an account, also while the server runs.
import { emailSchema } from '../../domain/schemas.js';
import { findUserByEmail, setProStatus } from '../accounts/users.js';
import { readDataPaths } from '../settings.js';
import { openExistingDatabase } from './openExistingDatabase.js';
import { runCommand, UsageError } from './runCommand.js';

await runCommand(([emailArgument, state]) => {
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email || !['on', 'off'].includes(state)) throw new UsageError('Usage: npm run pro -- EMAIL on|off');

  const db = openExistingDatabase(readDataPaths(process.env).databasePath);
  const user = findUserByEmail(db, email);
  if (!user) throw new UsageError(`No account has the email ${email}`);

  setProStatus(db, { userId: user.id, isPro: state === 'on', now: Date.now() });
  db.close();
  console.log(`Pro is ${state} for ${email}`);
});
