// Writes mobile/assets/licenses.json, which the app's licences screen shows.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface PackageManifest {
  license: string;
  dependencies?: Record<string, string>;
}

interface LicenseEntry {
  name: string;
  summary: string;
  paragraphs: string[];
}

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const MAP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/map');
const BUNDLED_WORKSPACES = ['mobile', 'domain'].map((name) => path.join(ROOT_DIRECTORY, name));

const ASSET_CREDITS = [
  {
    name: 'GeoNames',
    summary: 'Place names in search and on the map · CC BY 4.0',
    filePaths: ['licenses/GeoNames-CC-BY-4.0.txt'],
  },
  {
    name: 'GSHHG',
    summary: 'Shorelines and rivers · LGPL 3.0 or later',
    filePaths: ['licenses/GSHHG-LGPL-3.0.txt', 'licenses/GSHHG-GPL-3.0-referenced-by-LGPL.txt'],
  },
  {
    name: 'Natural Earth',
    summary: 'Map features and towns · Public domain',
    filePaths: ['licenses/Natural-Earth.txt'],
  },
  {
    name: 'Nunito',
    summary: 'Typeface · SIL Open Font License 1.1',
    filePaths: ['glyphs/OFL.txt'],
  },
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that the text wraps to the width of a phone. */
function readParagraphs(directory: string, filePaths: string[]): string[] {
  return filePaths
    .flatMap((filePath) => readFileSync(path.join(directory, filePath), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => /\w/.test(paragraph));
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = [...BUNDLED_WORKSPACES, ROOT_DIRECTORY]
    .map((parentDirectory) => path.join(parentDirectory, 'node_modules', name))
    .find(existsSync);
  if (!directory) throw new Error(`Package ${name} is not installed`);

  const { license } = readManifest(directory);
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const paragraphs =
    fileNames.length > 0
      ? readParagraphs(directory, fileNames)
      : [`Its authors publish ${name} under the ${license} licence.`];
  return { name, summary: license, paragraphs };
}

const packageNames = BUNDLED_WORKSPACES.flatMap((directory) =>
  Object.keys(readManifest(directory).dependencies ?? {})
).filter((name) => !name.startsWith('@zaure/'));

const licenses: Record<string, LicenseEntry[]> = {
  assets: ASSET_CREDITS.map(({ filePaths, ...credit }) => ({
    ...credit,
    paragraphs: readParagraphs(MAP_DIRECTORY, filePaths),
  })),
  packages: [...new Set(packageNames)].sort().map(readPackageLicense),
};
writeFileSync(
  path.join(ROOT_DIRECTORY, 'mobile/assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`
);
