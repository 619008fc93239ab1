import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Exits the process with one message when no Chromium executable is found. */
export function getChromiumPath() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error('Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}
