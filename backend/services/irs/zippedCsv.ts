import { on } from 'node:events';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { parse } from 'csv-parse';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

const openZip = promisify<string, yauzl.Options, ZipFile>(yauzl.open);

async function csvEntryOf(zip: ZipFile): Promise<Entry> {
  const entries = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  zip.readEntry();
  for await (const [entry] of entries) {
    if (/\.csv$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX')) return entry;
    zip.readEntry();
  }
  throw new Error('the ZIP file holds no CSV');
}

/** The rows of the CSV in a ZIP file, one at a time. */
export async function* readZippedCsv(file: string): AsyncGenerator<string[]> {
  const zip = await openZip(file, { lazyEntries: true, autoClose: false }).catch(() => {
    throw new Error('it is not a whole ZIP file');
  });
  try {
    const entry = await csvEntryOf(zip);
    const bytes = await promisify(
      zip.openReadStream.bind(zip) as (
        entry: Entry,
        done: (error: Error | null, stream: NodeJS.ReadableStream) => void,
      ) => void,
    )(entry);
    // yauzl leaves the checksum to its caller.
    let checksum = 0;
    bytes.on('data', (chunk: Buffer) => (checksum = crc32(chunk, checksum)));
    const rows = parse({
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });
    yield* pipeline(bytes, rows, () => {}) as AsyncIterable<string[]>;
    if (checksum !== entry.crc32) throw new Error('the ZIP file is damaged');
  } finally {
    zip.close();
  }
}
