import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from './photoPicker.js';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODING = { maxSidePx: 1440, quality: 0.7 };

function mockSourceImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/result.jpg', base64: 'encoded' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => jest.clearAllMocks());

test('opens the system picker for at most maxCount images', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic' }],
  });

  expect(await photoPicker.pickPhotos(3)).toEqual(['file:///a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
    shouldDownloadFromNetwork: true,
  });
});

test('returns no photo when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(4)).toEqual([]);
});

test.each([
  ['a landscape photo by its width', { width: 4032, height: 3024 }, [[{ width: 1440 }]]],
  ['a portrait photo by its height', { width: 3024, height: 4032 }, [[{ height: 1440 }]]],
  ['no photo that already fits', { width: 800, height: 600 }, []],
])('resizes %s', async (_, size, expectedCalls) => {
  const { context } = mockSourceImage(size);

  await photoPicker.encodeJpeg('file:///a.heic', ENCODING);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes a small photo too, and deletes the temporary file', async () => {
  const { image } = mockSourceImage({ width: 800, height: 600 });

  expect(await photoPicker.encodeJpeg('file:///a.jpg', ENCODING)).toBe('encoded');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: true });
  expect(File).toHaveBeenCalledWith('file:///cache/result.jpg');
  expect(File.mock.results[0].value.delete).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('rejects and releases the context when decoding fails', async () => {
  const { context } = mockSourceImage({});
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(photoPicker.encodeJpeg('file:///a.jpg', ENCODING)).rejects.toThrow('Could not load');
  expect(context.release).toHaveBeenCalled();
});
