import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { PATIENCE_MS } from './listing';

const WHOLE_FILE_MS = 30 * 60_000;

/** What tells one version of a file from another. */
export interface Version {
  etag: string | null;
  lastModified: string | null;
  sha256: string;
}

/** Saves the file, unless the server says that it is still the `held` version, which is then given back. */
export async function download(
  url: string,
  file: string,
  held: Version | undefined,
  signal: AbortSignal,
): Promise<Version> {
  const response = await axios.get<Readable>(url, {
    responseType: 'stream',
    headers: { 'If-None-Match': held?.etag, 'If-Modified-Since': held?.lastModified },
    validateStatus: null,
    timeout: PATIENCE_MS,
    signal,
  });
  if (response.status !== 200) {
    response.data.destroy();
    if (held && response.status === 304) return held;
    throw new Error(`the server answered ${response.status}`);
  }
  const hash = createHash('sha256');
  response.data.on('data', (chunk: Buffer) => hash.update(chunk));
  await pipeline(response.data, createWriteStream(file), {
    signal: AbortSignal.any([signal, AbortSignal.timeout(WHOLE_FILE_MS)]),
  });
  const { etag = null, 'last-modified': lastModified = null } = response.headers as Record<
    string,
    string | undefined
  >;
  return { etag, lastModified, sha256: hash.digest('hex') };
}
