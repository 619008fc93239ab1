// Renders the app icon, adaptive icon, notification icon and splash image from the SVG artwork.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../../mobile/src/theme/colors';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const OUTPUT_DIRECTORY = path.join(ASSET_DIRECTORY, 'icons');
const CANVAS_SIZE = 1024;

const { azure, mint, white, skyline } = PALETTES.light;
const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo-mark.svg'), 'utf8');
const skylineSvg = await readFile(path.join(ASSET_DIRECTORY, 'skyline.svg'), 'utf8');
const whiteLogoSvg = logoSvg.replaceAll(/fill="[^"]+"/g, `fill="${white}"`);

const gradientSvg = `
  <linearGradient id="background" x1="0" y1="1" x2="1" y2="0">
    <stop stop-color="${azure}"/><stop offset="1" stop-color="${mint}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;
const bottomSkylineSvg = skylineSvg.replace(
  '<svg',
  `<svg color="${skyline}" preserveAspectRatio="xMidYMax"`
);

function centerSvg(svg: string, size: number): string {
  const offset = (CANVAS_SIZE - size) / 2;
  return svg.replace('<svg', `<svg x="${offset}" y="${offset}" width="${size}" height="${size}"`);
}

async function renderIcon(fileName: string, content: string, size = CANVAS_SIZE): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await renderIcon('icon.png', gradientSvg + bottomSkylineSvg + centerSvg(whiteLogoSvg, 620));
// A launcher's mask would crop all but a corner of the skyline.
await renderIcon('adaptive-background.png', gradientSvg);
await renderIcon('adaptive-foreground.png', centerSvg(whiteLogoSvg, 440));
await renderIcon('notification.png', whiteLogoSvg, 96);
await renderIcon('splash.png', logoSvg, 512);
