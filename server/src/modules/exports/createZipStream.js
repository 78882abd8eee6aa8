import { promisify } from 'node:util';
import ZipStream from 'zip-stream';

/** Photos and PDFs are compressed already. */
const COMPRESSION_LEVEL = 1;
/** Without a Unix mode an entry is marked as MS-DOS, and Info-ZIP's unzip then garbles its UTF-8 name. */
const FILE_MODE = 0o644;

async function writeEntries(archive, entries, date) {
  const appendEntry = promisify(archive.entry.bind(archive));
  let source;
  archive.once('close', () => source?.destroy());

  for (const { name, createStream } of entries) {
    if (archive.destroyed) return;
    source = createStream();
    await appendEntry(source, { name, date, mode: FILE_MODE });
  }
  archive.finalize();
}

/**
 * Reads one entry at a time, and takes the next from `entries` only after that.
 *
 * @param {Iterable<{ name: string, createStream: () => import('node:stream').Readable }>} entries
 */
export function createZipStream(entries, date) {
  const archive = new ZipStream({ zlib: { level: COMPRESSION_LEVEL } });
  writeEntries(archive, entries, date).catch(error => archive.destroy(error));
  return archive;
}
