import type {FilePath, FileStore} from '@servitakt/mobile/src/device/files';

/** The part of `Map` that a stand-in needs, which may also be asynchronous. */
interface KeyedStorage {
  get: (
    key: string,
  ) => Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set: (key: string, bytes: Uint8Array) => unknown;
  delete: (key: string) => unknown;
  keys: () => Iterable<string> | Promise<Iterable<string>>;
}

interface UriConverter {
  readUri: (uri: string) => Uint8Array | Promise<Uint8Array>;
  createUri: (bytes: Uint8Array, key: string) => string;
}

function getKey(path: FilePath): string {
  return `/${path.map(encodeURIComponent).join('/')}`;
}

/** Stands in for the phone's file system, in the preview and in Jest. */
export function createBlobFileStore(
  storage: KeyedStorage,
  {readUri, createUri}: UriConverter,
): FileStore {
  async function listKeys(directory: FilePath): Promise<string[]> {
    return [...(await storage.keys())].filter(key =>
      key.startsWith(`${getKey(directory)}/`),
    );
  }

  return {
    findUri: async path => {
      const bytes = await storage.get(getKey(path));
      return bytes ? createUri(bytes, getKey(path)) : null;
    },
    importFile: async (uri, path) => {
      await storage.set(getKey(path), await readUri(uri));
    },
    readBytes: async (path, offset, length) => {
      const bytes = await storage.get(getKey(path));
      if (!bytes) throw new Error(`No file at path=${getKey(path)}`);
      return bytes.slice(offset, offset + length);
    },
    writeFile: async (path, parts) => {
      const bytes = new Uint8Array(
        parts.reduce((total, {length}) => total + length, 0),
      );
      let offset = 0;
      for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
      }
      await storage.set(getKey(path), bytes);
    },
    listNames: async directory => {
      const names = (await listKeys(directory)).flatMap(
        key => key.split('/')[directory.length + 1] ?? [],
      );
      return [...new Set(names)].map(decodeURIComponent);
    },
    removeDirectory: async directory => {
      for (const key of await listKeys(directory)) await storage.delete(key);
    },
  };
}
