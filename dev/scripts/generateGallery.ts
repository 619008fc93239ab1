// Composes the pictures in docs/images from the output of `SCREENSHOT_SCALE=2 npm run screenshots`.
import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const MARGIN = 28;
const BACKGROUND_COLOR = '#DDE6EF';

const SCREENSHOTS_BY_STRIP = {
  screens: ['light/home', 'light/results', 'light/listing', 'light/checkout', 'dark/dashboard'],
};

const cornerMask = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`
);

function renderScreen(screenshotName: string): Promise<Buffer> {
  return sharp(path.join(SCREENSHOT_DIRECTORY, `${screenshotName}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .toBuffer();
}

async function writeStrip(stripName: string, screenshotNames: string[]): Promise<void> {
  const screens = await Promise.all(screenshotNames.map(renderScreen));
  const getLeftOffset = (index: number): number => MARGIN + index * (SCREEN_WIDTH + MARGIN);
  const size = { width: getLeftOffset(screens.length), height: SCREEN_HEIGHT + 2 * MARGIN };

  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(screens.map((input, index) => ({ input, top: MARGIN, left: getLeftOffset(index) })))
    .jpeg({ quality: 84, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${stripName}.jpg`));
}

for (const [stripName, screenshotNames] of Object.entries(SCREENSHOTS_BY_STRIP)) {
  await writeStrip(stripName, screenshotNames);
}
