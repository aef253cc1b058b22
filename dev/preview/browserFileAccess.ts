import type {
  FileAccess,
  FileSource,
  PickedFile,
} from '@servitakt/mobile/src/device/files';
import {createBlobFileStore} from '../testing/blobFileStore';

const pickedFileByUri = new Map<string, File>();
const nameByUri = new Map<string, string>();

/** The Cache API keeps the files across a reload, as the phone does across a restart. */
function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

const files = createBlobFileStore(
  {
    get: async key => {
      const response = await (await openCache()).match(key);
      return response && readBytes(response);
    },
    set: async (key, bytes) =>
      (await openCache()).put(key, new Response(new Uint8Array(bytes))),
    delete: async key => (await openCache()).delete(key),
    keys: async () =>
      (await (await openCache()).keys()).map(({url}) => new URL(url).pathname),
  },
  {
    readUri: uri => readBytes(pickedFileByUri.get(uri) ?? new Blob()),
    createUri: (bytes, key) => {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      nameByUri.set(
        uri,
        decodeURIComponent(key.slice(key.lastIndexOf('/') + 1)),
      );
      return uri;
    },
  },
);

function registerPickedFile(file: File): PickedFile {
  const uri = `picked:${crypto.randomUUID()}`;
  pickedFileByUri.set(uri, file);
  return {uri, name: file.name, contentType: file.type, size: file.size};
}

function openFileDialog(source: FileSource): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'documents' ? '' : 'image/*',
    multiple: source !== 'camera',
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], registerPickedFile));
    input.click();
  });
}

/** Every picker is the browser's file dialog, and sharing is a download. */
export const browserFileAccess: FileAccess = {
  files,
  pickFiles: openFileDialog,
  shareFile: uri => {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: nameByUri.get(uri),
    }).click();
    return Promise.resolve();
  },
};
