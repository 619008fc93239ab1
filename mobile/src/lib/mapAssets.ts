import darkStyle from '../../assets/map/style-dark.json';
import lightStyle from '../../assets/map/style-light.json';
import type { ColorScheme } from '../theme/colors';

export { default as ARCHIVE_ASSET } from '../../assets/map/nigeria.pmtiles';

export const MAP_CREDIT =
  'Places from GeoNames (CC BY 4.0), modified. Shorelines and rivers from GSHHG by Wessel and ' +
  'Smith (LGPL 3.0 or later), modified. Made with Natural Earth. Roads and area names are approximate.';

/** Keyed by "{fontstack}/{range}.pbf". Metro bundles only assets that are required by a literal path. */
export const GLYPH_ASSETS: Record<string, number> = {
  'Nunito-Bold/0-255.pbf': require('../../assets/map/glyphs/Nunito-Bold/0-255.pbf'),
  'Nunito-Bold/256-511.pbf': require('../../assets/map/glyphs/Nunito-Bold/256-511.pbf'),
  'Nunito-Bold/512-767.pbf': require('../../assets/map/glyphs/Nunito-Bold/512-767.pbf'),
  'Nunito-Bold/768-1023.pbf': require('../../assets/map/glyphs/Nunito-Bold/768-1023.pbf'),
  'Nunito-Bold/7680-7935.pbf': require('../../assets/map/glyphs/Nunito-Bold/7680-7935.pbf'),
  'Nunito-Bold/8192-8447.pbf': require('../../assets/map/glyphs/Nunito-Bold/8192-8447.pbf'),
  'Nunito-SemiBold/0-255.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/0-255.pbf'),
  'Nunito-SemiBold/256-511.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/256-511.pbf'),
  'Nunito-SemiBold/512-767.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/512-767.pbf'),
  'Nunito-SemiBold/768-1023.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/768-1023.pbf'),
  'Nunito-SemiBold/7680-7935.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/7680-7935.pbf'),
  'Nunito-SemiBold/8192-8447.pbf': require('../../assets/map/glyphs/Nunito-SemiBold/8192-8447.pbf'),
  'Nunito-SemiBoldItalic/0-255.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/0-255.pbf'),
  'Nunito-SemiBoldItalic/256-511.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/256-511.pbf'),
  'Nunito-SemiBoldItalic/512-767.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/512-767.pbf'),
  'Nunito-SemiBoldItalic/768-1023.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/768-1023.pbf'),
  'Nunito-SemiBoldItalic/7680-7935.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/7680-7935.pbf'),
  'Nunito-SemiBoldItalic/8192-8447.pbf': require('../../assets/map/glyphs/Nunito-SemiBoldItalic/8192-8447.pbf'),
};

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
