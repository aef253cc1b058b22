import {
  listChunkRanges,
  SCHEMA_VERSION,
  type AttachmentInfo,
  type Failure,
} from '@servitakt/domain';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FilePath, FileStore} from '@app/device/files';
import type {CallFunction} from '@app/firebase/callables';
import type {RecordGateway} from '@app/firebase/recordGateway';

/** Lets one chunk through on a 32 kbit/s uplink. A shorter timeout would block the queue there. */
const CHUNK_TIMEOUT_MS = 180_000;

/** At 3 bytes a character, a name stays below the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 80;

/** A sender chooses the name, so it must not leave its directory. The end holds the extension. */
function getFileName(name: string): string {
  return name
    .replace(/[^\p{L}\d ._()-]/gu, '_')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[.\p{Cs}]/u, '_');
}

/**
 * One user's attachments on the device. They are files, so that they never crowd
 * out the queue: unsent ones in the document directory, downloads in the cache.
 */
export class AttachmentFiles {
  /** Lets an interrupted upload continue. After a restart the server skips the repeated chunks. */
  private readonly uploadedChunkIds = new Set<string>();

  constructor(
    private readonly store: FileStore,
    private readonly userId: string,
    private readonly callFunction: CallFunction,
    private readonly records: Pick<RecordGateway, 'fetchRecord'>,
  ) {}

  keepPickedFile(uri: string, info: AttachmentInfo): Promise<void> {
    return this.store.importFile(uri, this.getPath('document', info));
  }

  /** Sends one chunk per request. Returns why the server refused, or null. A thrown error means that it can be repeated. */
  async uploadFile(info: AttachmentInfo): Promise<Failure | null> {
    const path = this.getPath('document', info);
    if (!(await this.store.findUri(path)))
      return {kind: 'ruleViolated', rule: 'uploadIncomplete'};
    for (const {id, index, offset, length} of listChunkRanges(info)) {
      if (this.uploadedChunkIds.has(id)) continue;
      const data = fromByteArray(
        await this.store.readBytes(path, offset, length),
      );
      const payload = {id: info.id, size: info.size, index, data};
      const {
        results: [result],
      } = await this.callFunction(
        'executeCommands',
        {
          commands: [
            {
              id,
              type: 'uploadAttachmentChunk',
              schemaVersion: SCHEMA_VERSION,
              createdAt: Date.now(),
              payload,
            },
          ],
        },
        CHUNK_TIMEOUT_MS,
      );
      if (!result)
        throw new Error(`Upload of chunk id=${id} failed transiently`);
      if (!result.isAccepted) return result.failure;
      this.uploadedChunkIds.add(id);
    }
    return null;
  }

  /** Returns null if the file is not on the device. */
  async findUri(info: AttachmentInfo): Promise<string | null> {
    return (
      (await this.store.findUri(this.getPath('document', info))) ??
      this.store.findUri(this.getPath('cache', info))
    );
  }

  /** Returns the URI of the downloaded file. */
  async downloadFile(info: AttachmentInfo): Promise<string> {
    const parts: Uint8Array[] = [];
    for (const {id} of listChunkRanges(info)) {
      const chunk = await this.records.fetchRecord('attachmentChunks', id);
      parts.push(toByteArray(chunk.data));
    }
    await this.store.writeFile(this.getPath('cache', info), parts);
    const uri = await this.findUri(info);
    if (!uri)
      throw new Error(`Attachment id=${info.id} is missing after its download`);
    return uri;
  }

  /** Deletes the picked files that are no longer needed for a draft or a queued write. */
  async removeUnusedFiles(
    isInUse: (attachmentId: string) => boolean,
  ): Promise<void> {
    const directory = this.getDirectory('document');
    for (const id of await this.store.listNames(directory)) {
      if (!isInUse(id)) await this.store.removeDirectory([...directory, id]);
    }
  }

  async clearDownloads(): Promise<void> {
    await this.store.removeDirectory(this.getDirectory('cache'));
  }

  async clearPickedFiles(): Promise<void> {
    await this.store.removeDirectory(this.getDirectory('document'));
  }

  private getDirectory(root: FilePath[0]): FilePath {
    return [root, 'attachments', this.userId];
  }

  private getPath(root: FilePath[0], {id, name}: AttachmentInfo): FilePath {
    return [...this.getDirectory(root), id, getFileName(name)];
  }
}
