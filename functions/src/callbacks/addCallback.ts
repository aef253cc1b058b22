import {
  buildCallback,
  getCallbackLabel,
  type Callback,
} from '@servitakt/domain';
import {recordCustomerEvent} from '../history/recordCustomerEvent';
import type {RecordTransaction} from '../records/RecordTransaction';

/** The only creator of callbacks, whatever their source. It reads nothing. */
export function addCallback(
  records: RecordTransaction,
  ...buildArguments: Parameters<typeof buildCallback>
): Callback {
  const callback = records.create(
    'callbacks',
    buildCallback(...buildArguments),
  );
  recordCustomerEvent(
    records,
    {...callback, title: getCallbackLabel(callback)},
    {type: 'callbackCreated'},
  );
  return callback;
}
