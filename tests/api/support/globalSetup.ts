import { seedAdmin } from '@zaure/dev/seed/accounts';
import { createTemplateDatabase, deleteTemporaryData } from '@zaure/dev/server/temporaryServer';

export default async function setUpTemplateDatabase() {
  const templateUrl = await createTemplateDatabase(seedAdmin);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => deleteTemporaryData(templateUrl);
}
