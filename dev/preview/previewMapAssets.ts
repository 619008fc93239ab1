import { ARCHIVE_ASSET, type MapAssetUrls } from '@zaure/mobile/src/lib/mapAssets';
import { GLYPH_ASSETS } from '@zaure/mobile/src/lib/mapGlyphs';
import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';

export const PREVIEW_ASSET_URLS: MapAssetUrls = {
  archiveUrl: 'nigeria.pmtiles',
  glyphDirectoryUrl: 'glyphs://',
};

let pendingArchive: Promise<ArrayBuffer> | undefined;

async function readAsset(assetId: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return response.arrayBuffer();
}

// Metro's development server ignores Range headers, so the whole archive is read once.
const archiveSource: Source = {
  getKey: () => PREVIEW_ASSET_URLS.archiveUrl,
  async getBytes(offset, length) {
    const archive = await (pendingArchive ??= readAsset(ARCHIVE_ASSET));
    return { data: archive.slice(offset, offset + length) };
  },
};

const archiveProtocol = new Protocol();
archiveProtocol.add(new PMTiles(archiveSource));
addProtocol('pmtiles', archiveProtocol.tile);

addProtocol('glyphs', async ({ url }) => {
  const assetId = GLYPH_ASSETS[url.replace(PREVIEW_ASSET_URLS.glyphDirectoryUrl, '')];
  if (assetId === undefined) throw new Error(`No glyph asset matches url ${url}`);
  return { data: await readAsset(assetId) };
});
