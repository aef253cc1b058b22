import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';

/** The user's signature, or an empty text. */
export function useSignature(): string {
  return (
    useRecord('mailSignatures', useCurrentUser().id).record?.signature ?? ''
  );
}
