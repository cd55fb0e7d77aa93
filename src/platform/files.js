import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

// A path starts with its root, `documents/` or `cache/`. Stored paths stay relative because the
// absolute directories can change between app updates on iOS.
function resolvePath(path) {
  const [rootName, ...segments] = path.split('/');
  const root = { documents: Paths.document, cache: Paths.cache }[rootName];
  if (!root) throw new Error(`path "${path}" must start with documents/ or cache/`);
  return [root, ...segments];
}

const getFile = (path) => new File(...resolvePath(path));
const getDirectory = (path) => new Directory(...resolvePath(path));

export const files = {
  getUri: (path) => getFile(path).uri,
  getFreeBytes: async () => Paths.availableDiskSpace,
  hasFile: async (path) => getFile(path).exists,
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),

  /** Writes text or bytes through a temporary file, so `path` never holds partial content. */
  async writeFile(path, content) {
    const temporaryFile = getFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },

  async appendText(path, text) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, File.write with `append` reports a full disk by an exception that Swift cannot catch.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  /** Returns the names of the files and directories directly inside `path`. */
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  // Directory.delete() would block the JavaScript thread for the many files of an offline area.
  deleteDirectory: async (path) => deleteAsync(getDirectory(path).uri, { idempotent: true }),
};
