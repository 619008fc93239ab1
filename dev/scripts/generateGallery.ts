// Composes the pictures in docs/images from the output of `npm run screenshots`.
import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const MARGIN = 28;
const BACKGROUND_COLOR = '#DDE6EF';

/** Keyed by variant, then by the name of the output file. */
const STRIPS = {
  light: {
    screens: ['home', 'results', 'listing', 'checkout', 'dashboard'],
    search: ['introduction-1', 'location-entry-suggestions', 'filters', 'map-selected', 'wishlist'],
    booking: ['listing-calendar', 'payment-methods', 'payment-transfer', 'booking-paid', 'receipt'],
    renting: [
      'conditions-reported',
      'request-responses',
      'chat',
      'inspection-request',
      'checkout-yearly',
    ],
    owner: ['editor-type', 'editor-photos', 'owner-listings', 'availability', 'earnings'],
    admin: ['verification-queue', 'verification', 'admin-ticket', 'moderation', 'admin-account'],
    states: [
      'results-loading',
      'wishlist-empty',
      'inbox-error',
      'chat-offline',
      'booking-cancel-sheet',
    ],
  },
  dark: {
    dark: ['sign-in', 'home', 'listing', 'bookings-upcoming', 'profile'],
  },
};

const cornerMask = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`
);

function renderScreen(variant: string, screenshotName: string): Promise<Buffer> {
  return sharp(path.join(SCREENSHOT_DIRECTORY, variant, `${screenshotName}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .toBuffer();
}

async function writeStrip(stripName: string, screens: Buffer[]): Promise<void> {
  const getLeftOffset = (index: number): number => MARGIN + index * (SCREEN_WIDTH + MARGIN);
  const size = { width: getLeftOffset(screens.length), height: SCREEN_HEIGHT + 2 * MARGIN };

  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(screens.map((input, index) => ({ input, top: MARGIN, left: getLeftOffset(index) })))
    .jpeg({ quality: 84, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${stripName}.jpg`));
}

for (const [variant, strips] of Object.entries(STRIPS)) {
  for (const [stripName, screenshotNames] of Object.entries(strips)) {
    const screens = await Promise.all(screenshotNames.map((name) => renderScreen(variant, name)));
    await writeStrip(stripName, screens);
  }
}
