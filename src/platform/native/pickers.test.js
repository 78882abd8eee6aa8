import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function createCacheUri(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write('12345');
  return file.uri;
}

test('returns picked documents under their original names', async () => {
  const uri = createCacheUri('copy.pdf');
  const mimeType = 'application/pdf';
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Zażółć.pdf', mimeType }],
  });

  const files = await pickers.pickFiles({ isMultiple: true, mimeTypes: [mimeType] });

  expect(files).toEqual([{ uri, fileName: 'Zażółć.pdf', mimeType, sizeBytes: 5 }]);
});

test('asks for copies of documents of the given types', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true });

  await pickers.pickFiles({ isMultiple: true, mimeTypes: ['application/pdf'] });

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/pdf'],
    multiple: true,
    copyToCacheDirectory: true,
  });
});

test('names a photo after its copy when the library gives no name', async () => {
  const uri = createCacheUri('copy.jpg');
  const mimeType = 'image/jpeg';
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, fileName: null, mimeType }],
  });

  const files = await pickers.pickPhotos({ isMultiple: false });

  expect(files).toEqual([{ uri, fileName: 'copy.jpg', mimeType, sizeBytes: 5 }]);
});

test('asks the library for images only', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true });

  await pickers.pickPhotos({ isMultiple: false });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: false,
  });
});

test.each([
  ['pickFiles', getDocumentAsync],
  ['pickPhotos', launchImageLibraryAsync],
])('%s returns no files when cancelled', async (methodName, openPicker) => {
  openPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers[methodName]({ isMultiple: true })).toEqual([]);
});
