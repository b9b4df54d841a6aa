import { isId } from '@goodround/contract';

export const MEDIA_PATH = '/media';

export type ImageSize = 'full' | 'small';

export function imageFileName(id: string, size: ImageSize): string {
  return size === 'full' ? `${id}.jpg` : `${id}.small.jpg`;
}

// Profiles store ids and links are made from them, so pictures survive a change of address.
export function imageUrl(publicUrl: string, id: string, size: ImageSize = 'full'): string {
  return `${publicUrl}${MEDIA_PATH}/${imageFileName(id, size)}`;
}

export function thumbnailUrl(publicUrl: string, [coverId]: readonly string[]): string | null {
  return coverId ? imageUrl(publicUrl, coverId, 'small') : null;
}

/** The id in a link that `imageUrl` made, or null for any other text. */
export function imageIdIn(publicUrl: string, url: string): string | null {
  const id = /([^/]+)\.jpg$/.exec(url)?.[1] ?? '';
  return isId(id) && url === imageUrl(publicUrl, id) ? id : null;
}
