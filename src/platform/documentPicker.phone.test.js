import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { documentPicker } from './documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const ASSET = {
  name: 'walk.GPX',
  uri: 'file:///cache/a.GPX',
  mimeType: 'application/octet-stream',
};

async function pickAsset() {
  const file = { size: 3, exists: true, bytes: jest.fn(), delete: jest.fn() };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  return { file, document: await documentPicker.pickDocument() };
}

test('offers files of every type', async () => {
  await pickAsset();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the size of the cached copy without reading it', async () => {
  const { file, document } = await pickAsset();

  expect(File).toHaveBeenCalledWith(ASSET.uri);
  expect(document).toMatchObject({ name: 'walk.GPX', sizeBytes: 3 });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('deletes the cached copy on release', async () => {
  const { file, document } = await pickAsset();

  document.release();

  expect(file.delete).toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});
