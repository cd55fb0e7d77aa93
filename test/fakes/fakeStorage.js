export const FILE_URI_PREFIX = 'device-file://';

/** A storage backend in memory. It outlives a runtime, as a phone's storage outlives a process. */
export function createMemoryBackend(entries = []) {
  const values = new Map(entries);
  return {
    values,
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
  };
}

async function listKeysUnder(backend, prefix) {
  const keys = await backend.listKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function createFakeKeyValue(backend) {
  const getItem = async (key) => (await backend.get(`keyValue/${key}`)) ?? null;
  return {
    getItem,
    setItem: (key, text) => backend.set(`keyValue/${key}`, text),
    removeItem: (key) => backend.delete(`keyValue/${key}`),
    getAllKeys: () => listKeysUnder(backend, 'keyValue/'),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  };
}

export function createFakeFiles(backend) {
  async function readContent(path) {
    const content = await backend.get(path);
    if (content === undefined) throw new Error(`path "${path}" does not exist`);
    return content;
  }

  return {
    getUri: (path) => FILE_URI_PREFIX + path,
    getFreeBytes: async () => 20e9,
    hasFile: async (path) => (await backend.get(path)) !== undefined,
    async readText(path) {
      const content = await readContent(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    async readBytes(path) {
      const content = await readContent(path);
      return typeof content === 'string' ? new TextEncoder().encode(content) : content;
    },
    writeFile: (path, content) => backend.set(path, content),
    appendText: async (path, text) => backend.set(path, ((await backend.get(path)) ?? '') + text),
    deleteFile: (path) => backend.delete(path),
    async listDirectory(path) {
      const relativePaths = await listKeysUnder(backend, `${path}/`);
      return [...new Set(relativePaths.map((relativePath) => relativePath.split('/')[0]))];
    },
    async deleteDirectory(path) {
      const relativePaths = await listKeysUnder(backend, `${path}/`);
      await Promise.all(relativePaths.map((name) => backend.delete(`${path}/${name}`)));
    },
  };
}
