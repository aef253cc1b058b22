import {Directory, File, FileMode, Paths} from 'expo-file-system';
import type {FilePath, FileStore} from './files';

function getFile([root, ...segments]: FilePath): File {
  return new File(Paths[root], ...segments);
}

function getDirectory([root, ...segments]: FilePath): Directory {
  return new Directory(Paths[root], ...segments);
}

async function moveFile(source: File, path: FilePath): Promise<void> {
  const target = getFile(path);
  target.parentDirectory.create({intermediates: true, idempotent: true});
  await source.move(target, {overwrite: true});
}

export const nativeFileStore: FileStore = {
  findUri: path => {
    const file = getFile(path);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  importFile: (uri, path) => moveFile(new File(uri), path),
  readBytes: (path, offset, length) => {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(length));
    } finally {
      handle.close();
    }
  },
  writeFile: (path, parts) => {
    const partialFile = new File(getFile(path).parentDirectory, '.partial');
    partialFile.create({intermediates: true, overwrite: true});
    for (const part of parts) partialFile.write(part, {append: true});
    return moveFile(partialFile, path);
  },
  listNames: path => {
    const directory = getDirectory(path);
    return Promise.resolve(
      directory.exists ? directory.list().map(({name}) => name) : [],
    );
  },
  removeDirectory: path => {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
