import type {FileAccess} from '@servitakt/mobile/src/device/files';
import {createBlobFileStore} from './blobFileStore';

/** An in-memory file system whose pickers are always cancelled. A picked file's URI is a Base64 data URI. */
export function createTestFileAccess(): FileAccess {
  return {
    files: createBlobFileStore(new Map<string, Uint8Array>(), {
      readUri: uri => Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'),
      createUri: bytes =>
        `data:;base64,${Buffer.from(bytes).toString('base64')}`,
    }),
    pickFiles: () => Promise.resolve([]),
    shareFile: () => Promise.resolve(),
  };
}
