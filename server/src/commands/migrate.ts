import { readDatabaseUrl } from '../config';
import { migrateDatabase } from '../migrations';

await migrateDatabase(readDatabaseUrl());
console.log('The database is up to date.');
