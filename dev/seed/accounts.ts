import { signUp } from '@zaure/server/modules/accounts/credentials.service';
import { addUserRole } from '@zaure/server/modules/accounts/users.repository';
import type { DevServer } from '../server/devServer';
import { resetClock, setClockToPast } from './clock';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from './testLogins';

const ACCOUNT_AGE_DAYS = 400;

async function seedAccount(server: DevServer, loginName: LoginName): Promise<string> {
  setClockToPast(server, ACCOUNT_AGE_DAYS, 'day');
  const input = { ...TEST_LOGINS[loginName], password: TEST_PASSWORD };
  const { user } = await signUp(server.context, input);
  resetClock(server);
  return user.id;
}

export async function seedAdmin(server: DevServer): Promise<string> {
  const adminId = await seedAccount(server, 'admin');
  await addUserRole(server.context.database, adminId, 'admin');
  return adminId;
}

export type SeedUserIds = Record<LoginName, string>;

export async function seedAccounts(server: DevServer): Promise<SeedUserIds> {
  return {
    admin: await seedAdmin(server),
    amaka: await seedAccount(server, 'amaka'),
    chidi: await seedAccount(server, 'chidi'),
    zainab: await seedAccount(server, 'zainab'),
    emeka: await seedAccount(server, 'emeka'),
    funke: await seedAccount(server, 'funke'),
    segun: await seedAccount(server, 'segun'),
    ibrahim: await seedAccount(server, 'ibrahim'),
    tunde: await seedAccount(server, 'tunde'),
    halima: await seedAccount(server, 'halima'),
    boma: await seedAccount(server, 'boma'),
    yetunde: await seedAccount(server, 'yetunde'),
  };
}
