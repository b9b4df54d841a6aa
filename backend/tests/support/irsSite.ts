import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import { ZipFile } from 'yazl';
import { listenOnLoopback } from './outsideServices';

export function zipOf(csv, options = {}): Promise<Buffer> {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from(csv), 'extract.csv', { mtime: new Date(2020, 0), ...options });
  zip.end();
  return buffer(zip.outputStream);
}

/** A listing page and its files on loopback. A file is its bytes, or a handler that misbehaves. */
export async function startIrsSite() {
  const files = new Map();
  const downloads: string[] = [];
  const app = express()
    .get('/listing', (_req, res) => {
      const links = [...files.keys()].map((name) => `<a href="/pub/irs-soi/${name}">${name}</a>`);
      res.send(
        `${links.join('')}<a href="/pub/irs-soi/24eofinextractdoc.xlsx">Layout</a><a href="https://elsewhere.invalid/99eoextract990.zip">Mirror</a>`,
      );
    })
    .get('/pub/irs-soi/:name', (req, res) => {
      const file = files.get(req.params.name);
      if (typeof file === 'function') return file(res);
      res.set('ETag', `"${createHash('sha1').update(file).digest('hex')}"`);
      if (!req.fresh) downloads.push(req.params.name);
      res.send(file);
    });
  const { url, close } = await listenOnLoopback(app);
  return { files, downloads, close, settings: { IRS_LISTING_URL: `${url}/listing` } };
}
