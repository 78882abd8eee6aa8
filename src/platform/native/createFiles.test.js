import { Directory, File, Paths } from 'expo-file-system';

import { createFiles } from './createFiles';

jest.mock('expo-crypto', () => require('node:crypto'));

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write(BYTES);
  return { uri: file.uri, fileName, mimeType: 'application/pdf', sizeBytes: BYTES.length };
}

test('copies a picked file to the document directory', async () => {
  const uri = await createFiles().outbox.copyFile('key-1/a.pdf', createCacheFile('a.pdf').uri);

  expect(uri).toBe(new File(Paths.document, 'outbox/key-1/a.pdf').uri);
  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('finds a download whose name has Polish letters and URI delimiters', async () => {
  const { downloads } = createFiles();
  const path = 'key-2/Zażółć #1 23%?.pdf';

  const uri = await downloads.writeFile(path, BYTES);

  expect(decodeURIComponent(uri)).toBe(`${Paths.cache.uri}downloads/key-2/Zażółć _1 23__.pdf`);
  expect(await downloads.findUri(path)).toBe(uri);
});

test('leaves no file when a write fails midway', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially() {
    this.create();
    throw new Error('no space left on device');
  });

  await expect(createFiles().downloads.writeFile('key-3/a.pdf', BYTES)).rejects.toThrow('no space');

  expect(new Directory(Paths.cache, 'downloads/key-3').list()).toEqual([]);
});

test('removes a directory with its files', async () => {
  const { downloads } = createFiles();
  await downloads.writeFile('key-4/a.pdf', BYTES);

  await downloads.removeDirectory('key-4');

  expect(await downloads.findUri('key-4/a.pdf')).toBeNull();
});

test('ignores the removal of an absent directory', async () => {
  await expect(createFiles().outbox.removeDirectory('absent')).resolves.toBeUndefined();
});

test('reads the bytes of a file', async () => {
  const files = createFiles();
  const uri = await files.downloads.writeFile('key-6/a.xml', new Uint8Array([60, 97]));

  expect([...(await files.readFile(uri))]).toEqual([60, 97]);
});

test('puts the fields before the file in an upload body', async () => {
  const file = createCacheFile('b.pdf');
  const append = jest.spyOn(FormData.prototype, 'append');

  await createFiles().createUploadBody(file, { fileKey: 'key-5' });

  expect(append.mock.calls).toEqual([
    ['fileKey', 'key-5'],
    ['file', { uri: file.uri, name: 'b.pdf', type: 'application/pdf' }],
  ]);
});

test('rejects an upload body for a missing file', async () => {
  const file = { uri: new File(Paths.cache, 'missing.pdf').uri };

  await expect(createFiles().createUploadBody(file, {})).rejects.toThrow('no file at uri=');
});

test('leaves no file when a download fails midway', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write(BYTES);
    throw new Error('connection reset');
  });
  const request = { url: 'https://parafa.example.com/exports/month-end', headers: {} };

  await expect(createFiles().downloads.downloadFile('exports/a.zip', request)).rejects.toThrow(
    'reset',
  );

  expect(new Directory(Paths.cache, 'downloads/exports').list()).toEqual([]);
});
