export {CannedReplyPickerSheet} from './components/canned-reply-picker-sheet';
export {useSignature} from './hooks/useSignature';
export {CANNED_REPLIES_QUERY, MAILBOXES_QUERY} from './queries';
export {CannedRepliesScreen} from './screens/CannedRepliesScreen';
export {MailboxesScreen} from './screens/MailboxesScreen';
export {
  MailboxCreateScreen,
  MailboxEditScreen,
} from './screens/MailboxFormScreens';
export {SignatureScreen} from './screens/SignatureScreen';
