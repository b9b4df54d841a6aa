import { pipeline } from 'node:stream';
import { crc32 } from 'node:zlib';
import { parse } from 'csv-parse';
import { openPromise, type Entry, type ZipFile } from 'yauzl';

async function csvEntryOf(zip: ZipFile): Promise<Entry> {
  for await (const entry of zip.eachEntry()) {
    if (/\.csv$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX')) return entry;
  }
  throw new Error('the ZIP file holds no CSV');
}

/** The rows of the CSV in a ZIP file, one at a time. */
export async function* readZippedCsv(file: string): AsyncGenerator<string[]> {
  const zip = await openPromise(file, { autoClose: false }).catch(() => {
    throw new Error('it is not a whole ZIP file');
  });
  try {
    const entry = await csvEntryOf(zip);
    const bytes = await zip.openReadStreamPromise(entry);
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
