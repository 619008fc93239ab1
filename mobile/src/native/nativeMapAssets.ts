import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { ARCHIVE_ASSET, type MapAssetUrls } from '../lib/mapAssets';
import { GLYPH_ASSETS } from '../lib/mapGlyphs';

let pendingUrls: Promise<MapAssetUrls> | undefined;

/** Returns a file:// URI. MapLibre on Android crashes on an archive behind an asset:// URI. */
async function extractAsset(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return localUri;
}

async function copyAsset(assetId: number, destination: File): Promise<void> {
  const source = new File(await extractAsset(assetId));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.copy(destination, { overwrite: true });
}

async function extractMapAssets(): Promise<MapAssetUrls> {
  // Bundled assets have hashed file names, and MapLibre finds glyphs by a path template.
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  const [archiveUrl] = await Promise.all([
    extractAsset(ARCHIVE_ASSET),
    ...Object.entries(GLYPH_ASSETS).map(([path, assetId]) =>
      copyAsset(assetId, new File(glyphDirectory, path))
    ),
  ]);
  return { archiveUrl, glyphDirectoryUrl: glyphDirectory.uri.replace(/\/?$/, '/') };
}

/** Extracts the bundled files once per launch. The next call repeats a failed extraction. */
export function loadMapAssets(): Promise<MapAssetUrls> {
  pendingUrls ??= extractMapAssets().catch((error: unknown) => {
    pendingUrls = undefined;
    throw error;
  });
  return pendingUrls;
}
