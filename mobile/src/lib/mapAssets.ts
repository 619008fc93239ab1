import darkStyle from '../../assets/map/style-dark.json';
import lightStyle from '../../assets/map/style-light.json';
import type { ColorScheme } from '../theme/colors';

export { default as ARCHIVE_ASSET } from '../../assets/map/nigeria.pmtiles';

export const MAP_CREDIT =
  'Places from GeoNames (CC BY 4.0), modified. Shorelines and rivers from GSHHG by Wessel and ' +
  'Smith (LGPL 3.0 or later), modified. Made with Natural Earth. Roads and area names are approximate.';

const STYLES = { light: lightStyle, dark: darkStyle };

export interface MapAssetUrls {
  archiveUrl: string;
  /** Ends with a slash. A key of GLYPH_ASSETS is appended to it. */
  glyphDirectoryUrl: string;
}

/** Returns the MapLibre style as JSON text. */
export function createMapStyle(colorScheme: ColorScheme, urls: MapAssetUrls): string {
  return JSON.stringify({
    ...STYLES[colorScheme],
    glyphs: `${urls.glyphDirectoryUrl}{fontstack}/{range}.pbf`,
    sources: { openmaptiles: { type: 'vector', url: `pmtiles://${urls.archiveUrl}` } },
  });
}
