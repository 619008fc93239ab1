import { parseIdentifier } from '@zaure/domain/identifiers';
import { readDatabaseUrl } from '../config';
import { runWithDatabase } from '../lib/database';
import { addUserRole, findUserByIdentifier } from '../modules/accounts/users.repository';

const argumentText = process.argv.slice(2).join(' ');
const identifier = parseIdentifier(argumentText);
if (!identifier) {
  console.error(`Usage: npm run admin:grant -- <email or phone>, got "${argumentText}"`);
  process.exit(1);
}

await runWithDatabase(readDatabaseUrl(), async (database) => {
  const user = await findUserByIdentifier(database, identifier.value);
  if (!user) {
    console.error(`No account has the ${identifier.kind} ${identifier.value}. Sign up first.`);
    process.exitCode = 1;
    return;
  }
  await addUserRole(database, user.id, 'admin');
  console.log(`${user.displayName} (${identifier.value}) is an admin.`);
});
