import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { testServer } from './testServer';

export function createImage(width: number, height: number, background = '#0000ff') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function downloadFile(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Expected a 2xx status for ${url}, got ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the names of the files in the server's photo directory. */
export async function listStoredFiles() {
  const { photoDirectory } = testServer.context.config;
  const entries = await readdir(photoDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
