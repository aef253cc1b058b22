import {randomUUID} from 'node:crypto';
import {simpleParser} from 'mailparser';

interface Message {
  id: string;
  receivedDateTime: string;
  internetMessageId: string | null;
}

type Change = Message | {id: string; '@removed': {reason: 'deleted'}};

/** What a delta link carries. */
export interface SyncState {
  generation: number;
  /** The changes to report, as indexes into the inbox's change log. */
  fromIndex: number;
  untilIndex?: number;
  skipCount: number;
  /** The `$filter` of the first request. */
  receivedFrom: string;
}

/** One inbox of the Graph stand-in. */
export class GraphInbox {
  /** Incrementing it voids every delta link. */
  generation = 0;
  /** The next request is answered with 429 and this `Retry-After`. */
  retryAfterSeconds: number | null = null;
  readonly sourceById = new Map<string, Buffer>();
  private readonly changes: Change[] = [];

  async addMessage(source: Buffer, receivedAt: number): Promise<string> {
    const id = `AAMk${Buffer.from(randomUUID()).toString('base64url')}=`;
    const {messageId = null} = await simpleParser(source);
    this.sourceById.set(id, source);
    this.changes.push({
      id,
      receivedDateTime: new Date(receivedAt).toISOString(),
      internetMessageId: messageId,
    });
    return id;
  }

  removeMessage(id: string): void {
    this.sourceById.delete(id);
    this.changes.push({id, '@removed': {reason: 'deleted'}});
  }

  /** Like Graph, it lists the newest change first, and repeats changes: each page starts with the last one of the page before. */
  readPage(
    state: SyncState,
    pageSize: number,
  ): {value: Change[]; nextState: SyncState; isLastPage: boolean} {
    const {
      fromIndex,
      untilIndex = this.changes.length,
      skipCount,
      receivedFrom,
    } = state;
    const changes = this.changes
      .slice(fromIndex, untilIndex)
      .filter(
        change =>
          '@removed' in change || change.receivedDateTime >= receivedFrom,
      )
      .reverse();
    const isLastPage = skipCount + pageSize >= changes.length;
    return {
      value: changes.slice(skipCount, skipCount + pageSize),
      isLastPage,
      nextState: isLastPage
        ? {...state, fromIndex: untilIndex, untilIndex: undefined, skipCount: 0}
        : {...state, untilIndex, skipCount: skipCount + pageSize - 1},
    };
  }
}
