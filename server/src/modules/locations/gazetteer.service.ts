import type { LocationKind } from '@zaure/domain/locations';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import type { Database } from '../../lib/database';
import { insertLocations, refreshLocationViews } from './locations.repository';

interface GazetteerRecord {
  id: string;
  name: string;
  kind: LocationKind;
  lga: string;
  city: string;
  state: string;
  latitude: string;
  longitude: string;
  population: string;
  alternate_names: string;
}

const GAZETTEER_URL = new URL('../../../data/gazetteer.csv', import.meta.url);

export async function importGazetteer(database: Database): Promise<void> {
  const records = parse<GazetteerRecord>(await readFile(GAZETTEER_URL), {
    columns: true,
    bom: true,
  });
  const locations = records.map((record) => ({
    id: Number(record.id),
    name: record.name,
    kind: record.kind,
    lga: record.lga || null,
    city: record.city || null,
    state: record.state,
    latitude: Number(record.latitude),
    longitude: Number(record.longitude),
    population: record.population ? Number(record.population) : null,
    alternateNames: record.alternate_names.split(';').filter(Boolean),
  }));
  await insertLocations(database, locations);
  await refreshLocationViews(database);
}
