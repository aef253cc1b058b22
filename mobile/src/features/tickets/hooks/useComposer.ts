import {
  getDefaultRecipients,
  type AttachmentInfo,
  type Recipients,
  type Ticket,
} from '@servitakt/domain';
import {useRef, useState} from 'react';
import {MAILBOXES_QUERY} from '@app/features/mail';
import {useDraft, useRecord, useRecords} from '@app/sync';
import {buildThreadQuery} from '../queries';
import {useMessageCommands} from './useMessageCommands';

export type ComposerMode = 'reply' | 'note';

interface MessageDraft {
  mode: ComposerMode;
  body: string;
  attachments: AttachmentInfo[];
  /** Null follows the thread. */
  recipients: Recipients | null;
}

export interface ComposerState extends MessageDraft {
  /** Why the reply cannot be sent. Null for a note. */
  obstacle: 'noMailbox' | 'noRecipient' | null;
  hasContent: boolean;
  changeDraft: (changes: Partial<MessageDraft>) => void;
  /** Resolves to whether the message was queued. If not, the draft stays. */
  sendMessage: () => Promise<boolean>;
}

function hasContent({body, attachments}: MessageDraft): boolean {
  return body.trim() !== '' || attachments.length > 0;
}

function useReplyDefaults({id, contactId, requesterEmail, source}: Ticket): {
  /** A mailbox or the portal can carry the reply. */
  hasChannel: boolean;
  recipients: Recipients | null;
} {
  const mailboxes = useRecords(MAILBOXES_QUERY).rows;
  const entries = useRecords(buildThreadQuery(id)).rows;
  const contactEmail = useRecord('contacts', contactId).record?.email ?? null;
  const access = useRecord(
    'portalAccesses',
    mailboxes.length > 0 ? null : contactId,
  ).record;
  return {
    hasChannel:
      mailboxes.length > 0 ||
      source === 'portal' ||
      access?.accessStatus === 'active' ||
      entries.some(({kind}) => kind === 'portal'),
    recipients: getDefaultRecipients({
      entries,
      contactEmail,
      requesterEmail,
      mailboxAddresses: mailboxes.map(({email}) => email),
    }),
  };
}

/**
 * The unsent message of a ticket. It starts as a reply where one can be sent.
 * The first change fixes the mode, so that a note never turns into a reply unasked.
 */
export function useComposer(ticket: Ticket): ComposerState {
  const defaults = useReplyDefaults(ticket);
  const {addNote, sendReply} = useMessageCommands(ticket);
  const [draftJson, setDraftJson] = useDraft(`message:${ticket.id}`);
  /** The mode and recipients that the user chose while the draft has no content to store. */
  const [emptyDraft, setEmptyDraft] = useState<MessageDraft>();
  /** Picked files can arrive after the user has typed on. */
  const latestDraft = useRef<MessageDraft>(undefined);
  const defaultMode =
    defaults.hasChannel && defaults.recipients ? 'reply' : 'note';
  const draft: MessageDraft = draftJson
    ? (JSON.parse(draftJson) as MessageDraft)
    : (emptyDraft ?? {
        mode: defaultMode,
        body: '',
        attachments: [],
        recipients: null,
      });
  const recipients = draft.recipients ?? defaults.recipients;

  function changeDraft(changes: Partial<MessageDraft>): void {
    const nextDraft = {...(latestDraft.current ?? draft), ...changes};
    latestDraft.current = nextDraft;
    setEmptyDraft(nextDraft);
    setDraftJson(hasContent(nextDraft) ? JSON.stringify(nextDraft) : '');
  }

  function findObstacle(): ComposerState['obstacle'] {
    if (draft.mode === 'note') return null;
    if (!defaults.hasChannel) return 'noMailbox';
    return recipients ? null : 'noRecipient';
  }

  async function queueMessage(): Promise<boolean> {
    const content = {body: draft.body.trim(), attachments: draft.attachments};
    if (draft.mode === 'note') return addNote(content);
    return recipients !== null && sendReply({...content, ...recipients});
  }

  async function sendMessage(): Promise<boolean> {
    // Clearing first keeps a double tap from sending twice.
    changeDraft({body: '', attachments: [], recipients: null});
    const isQueued = await queueMessage();
    if (!isQueued) changeDraft(draft);
    return isQueued;
  }

  return {
    ...draft,
    recipients,
    obstacle: findObstacle(),
    hasContent: hasContent(draft),
    changeDraft,
    sendMessage,
  };
}
