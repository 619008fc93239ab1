// Exports the iOS and Android Hermes bundles and checks what they contain.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_BYTECODE_BYTES = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|server|node_modules\/react-native-web)\//;
// Four weights of Nunito, and Ionicons.
const EXPECTED_FONT_COUNT = 5;

async function readJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundle(platform: Platform): Promise<void> {
  const { fileMetadata } = await readJson<ExportMetadata>('metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources, sourcesContent } = await readJson<
    Record<'sources' | 'sourcesContent', string[]>
  >(`${bundle}.map`);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes`
  );
  assert.ok(
    sources.includes('/mobile/src/App.tsx'),
    'source paths must be relative to the repository'
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `${platform} bundle must not contain ${forbiddenSources}`);

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(
    fontCount,
    EXPECTED_FONT_COUNT,
    `${platform} fontCount must be ${EXPECTED_FONT_COUNT}, got ${fontCount}`
  );

  // Another Metro process that starts during the export empties NativeWind's generated styles.
  const styleIndex = sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`));
  assert.match(
    sourcesContent[styleIndex] ?? '',
    /bg-surface/,
    `${platform} bundle must contain styles`
  );
}

execSync('npx expo export --platform ios --platform android --source-maps', {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: 'https://api.zaure.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
await checkBundle('ios');
await checkBundle('android');
