/** `document` is kept until the app deletes it. The system may empty `cache`. */
export type FilePath = [root: 'document' | 'cache', ...segments: string[]];

/** The app's own directories. Writing creates missing directories. */
export interface FileStore {
  /** Returns null if no file is at `path`. */
  findUri: (path: FilePath) => Promise<string | null>;
  /** Moves a picked file to `path`. */
  importFile: (uri: string, path: FilePath) => Promise<void>;
  readBytes: (
    path: FilePath,
    offset: number,
    length: number,
  ) => Promise<Uint8Array>;
  /** The file appears only once all `parts` are written. */
  writeFile: (path: FilePath, parts: Uint8Array[]) => Promise<void>;
  listNames: (directory: FilePath) => Promise<string[]>;
  removeDirectory: (directory: FilePath) => Promise<void>;
}

export type FileSource = 'camera' | 'library' | 'documents';

export interface PickedFile {
  uri: string;
  name: string;
  contentType: string | undefined;
  size: number;
}

export interface FileAccess {
  files: FileStore;
  /** The camera needs its permission first. Photos are downsized. Cancelling yields no files. */
  pickFiles: (source: FileSource) => Promise<PickedFile[]>;
  /** Opens the system's share sheet, from which another app can open the file. */
  shareFile: (uri: string, contentType: string) => Promise<void>;
}
