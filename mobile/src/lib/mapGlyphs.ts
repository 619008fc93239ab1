import bold0 from '../../assets/map/glyphs/Nunito-Bold/0-255.pbf';
import bold256 from '../../assets/map/glyphs/Nunito-Bold/256-511.pbf';
import bold512 from '../../assets/map/glyphs/Nunito-Bold/512-767.pbf';
import bold768 from '../../assets/map/glyphs/Nunito-Bold/768-1023.pbf';
import bold7680 from '../../assets/map/glyphs/Nunito-Bold/7680-7935.pbf';
import bold8192 from '../../assets/map/glyphs/Nunito-Bold/8192-8447.pbf';
import semiBold0 from '../../assets/map/glyphs/Nunito-SemiBold/0-255.pbf';
import semiBold256 from '../../assets/map/glyphs/Nunito-SemiBold/256-511.pbf';
import semiBold512 from '../../assets/map/glyphs/Nunito-SemiBold/512-767.pbf';
import semiBold768 from '../../assets/map/glyphs/Nunito-SemiBold/768-1023.pbf';
import semiBold7680 from '../../assets/map/glyphs/Nunito-SemiBold/7680-7935.pbf';
import semiBold8192 from '../../assets/map/glyphs/Nunito-SemiBold/8192-8447.pbf';
import italic0 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/0-255.pbf';
import italic256 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/256-511.pbf';
import italic512 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/512-767.pbf';
import italic768 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/768-1023.pbf';
import italic7680 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/7680-7935.pbf';
import italic8192 from '../../assets/map/glyphs/Nunito-SemiBoldItalic/8192-8447.pbf';

/** Keyed by "{fontstack}/{range}.pbf". Metro bundles only assets that are imported by a literal path. */
export const GLYPH_ASSETS: Record<string, number> = {
  'Nunito-Bold/0-255.pbf': bold0,
  'Nunito-Bold/256-511.pbf': bold256,
  'Nunito-Bold/512-767.pbf': bold512,
  'Nunito-Bold/768-1023.pbf': bold768,
  'Nunito-Bold/7680-7935.pbf': bold7680,
  'Nunito-Bold/8192-8447.pbf': bold8192,
  'Nunito-SemiBold/0-255.pbf': semiBold0,
  'Nunito-SemiBold/256-511.pbf': semiBold256,
  'Nunito-SemiBold/512-767.pbf': semiBold512,
  'Nunito-SemiBold/768-1023.pbf': semiBold768,
  'Nunito-SemiBold/7680-7935.pbf': semiBold7680,
  'Nunito-SemiBold/8192-8447.pbf': semiBold8192,
  'Nunito-SemiBoldItalic/0-255.pbf': italic0,
  'Nunito-SemiBoldItalic/256-511.pbf': italic256,
  'Nunito-SemiBoldItalic/512-767.pbf': italic512,
  'Nunito-SemiBoldItalic/768-1023.pbf': italic768,
  'Nunito-SemiBoldItalic/7680-7935.pbf': italic7680,
  'Nunito-SemiBoldItalic/8192-8447.pbf': italic8192,
};
