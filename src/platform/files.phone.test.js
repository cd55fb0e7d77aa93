import { Directory, File } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { files } from './files.js';

jest.mock('expo-file-system/legacy', () => ({ deleteAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  }
  return {
    File: class extends Entry {},
    Directory: class extends Entry {},
    FileMode: { Append: 'wa' },
    Paths: { document: 'file:///documents', cache: 'file:///cache', availableDiskSpace: 123 },
  };
});

let calls;
let handle;

beforeEach(() => {
  calls = [];
  handle = { writeBytes: jest.fn(), close: jest.fn() };
  File.prototype.open = jest.fn(() => handle);
  File.prototype.exists = true;
  Directory.prototype.exists = true;
  for (const methodName of ['create', 'write', 'moveSync', 'delete']) {
    File.prototype[methodName] = function recordCall(...callArguments) {
      calls.push([methodName, this.uri, ...callArguments]);
    };
  }
});

test('resolves a path against its root directory', () => {
  expect(files.getUri('documents/a/b')).toBe('file:///documents/a/b');
  expect(files.getUri('cache/a')).toBe('file:///cache/a');
});

test('rejects a path with an unknown root', async () => {
  await expect(files.hasFile('other/a')).rejects.toThrow('must start with documents/ or cache/');
});

test('writes to a temporary file and then moves it over the destination', async () => {
  const bytes = Uint8Array.of(1, 2);

  await files.writeFile('documents/a/b', bytes);

  expect(calls).toEqual([
    ['create', 'file:///documents/a/b.tmp', { intermediates: true, overwrite: true }],
    ['write', 'file:///documents/a/b.tmp', bytes],
    [
      'moveSync',
      'file:///documents/a/b.tmp',
      { uri: 'file:///documents/a/b' },
      { overwrite: true },
    ],
  ]);
});

test('leaves the destination unchanged when the write fails', async () => {
  File.prototype.write = () => {
    throw new Error('No space left on device');
  };

  await expect(files.writeFile('documents/a', 'text')).rejects.toThrow('No space left');

  expect(calls.map(([methodName]) => methodName)).toEqual(['create']);
});

test('appends to an existing file without creating it again', async () => {
  await files.appendText('documents/a', 'line');

  expect(calls).toEqual([]);
  expect(File.prototype.open).toHaveBeenCalledWith('wa');
  expect([...handle.writeBytes.mock.calls[0][0]]).toEqual([108, 105, 110, 101]);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('closes the file and rejects when an append fails', async () => {
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(files.appendText('documents/a', 'line')).rejects.toThrow('No space left');

  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('creates a missing file and its directories before appending', async () => {
  File.prototype.exists = false;

  await files.appendText('documents/a/b', 'line');

  expect(calls[0]).toEqual(['create', 'file:///documents/a/b', { intermediates: true }]);
});

test('does not delete a missing file, for which the library throws', async () => {
  File.prototype.exists = false;

  await files.deleteFile('documents/a');

  expect(calls).toEqual([]);
});

test('lists the names in a directory, and none for a missing directory', async () => {
  Directory.prototype.list = () => [{ name: 'a' }, { name: 'b' }];
  expect(await files.listDirectory('documents/a')).toEqual(['a', 'b']);

  Directory.prototype.exists = false;
  expect(await files.listDirectory('documents/a')).toEqual([]);
});

test('deletes a directory asynchronously, whether or not it exists', async () => {
  await files.deleteDirectory('documents/a');

  expect(deleteAsync).toHaveBeenCalledWith('file:///documents/a', { idempotent: true });
});

test('reports the available disk space', async () => {
  expect(await files.getFreeBytes()).toBe(123);
});
