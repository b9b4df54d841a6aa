import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { IMAGE_SIDE } from '@goodround/contract';
import { invalid } from '../config/refusal';
import { imageFileName, type ImageSize } from './imageLinks';

const MAX_MEGAPIXELS = 64;
const MAX_SIDE = 16_000;
const SIZES = {
  full: { width: IMAGE_SIDE, height: IMAGE_SIDE, fit: 'inside' },
  small: { width: 168, height: 168, fit: 'cover' },
} as const;
const SIZE_NAMES = Object.keys(SIZES) as ImageSize[];

const refuse = (message: string): never => {
  throw invalid({ file: message });
};

// Loaded on first use, as it costs memory. Its other decoders stay shut, so an upload never reaches them.
async function loadSharp(): Promise<typeof import('sharp').default> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
  return sharp;
}

/** Judges an upload by its bytes, and gives each size as an upright JPEG with no metadata. */
export async function encodeImage(bytes: Buffer): Promise<Map<ImageSize, Buffer>> {
  const sharp = await loadSharp();
  if (bytes.length === 0) refuse('That file is empty');
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(() => refuse('The image must be a JPEG or PNG'));
  if (width * height > MAX_MEGAPIXELS * 1e6 || Math.max(width, height) > MAX_SIDE) {
    refuse(`The image must be at most ${MAX_MEGAPIXELS} megapixels, and ${MAX_SIDE} pixels on a side`);
  }
  const encoded = new Map<ImageSize, Buffer>();
  for (const size of SIZE_NAMES) {
    const resized = image
      .clone()
      .autoOrient()
      .resize({ ...SIZES[size], withoutEnlargement: true });
    const jpeg = resized.flatten({ background: 'white' }).jpeg({ quality: 82 });
    encoded.set(size, await jpeg.toBuffer().catch(() => refuse('That image is damaged and cannot be read')));
  }
  return encoded;
}

export async function saveImage(
  uploadsDir: string,
  id: string,
  encoded: Map<ImageSize, Buffer>,
): Promise<void> {
  for (const [size, jpeg] of encoded) await writeFile(path.join(uploadsDir, imageFileName(id, size)), jpeg);
}

export async function deleteImages(uploadsDir: string, images: { id: string }[]): Promise<void> {
  for (const { id } of images) {
    for (const size of SIZE_NAMES) await rm(path.join(uploadsDir, imageFileName(id, size)), { force: true });
  }
}
