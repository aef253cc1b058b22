import {DAY_MS, type PortalCallback} from '@servitakt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useIsPendingSync, useRecords} from '@app/sync';
import {RECENT_CALLBACKS_QUERY} from '../../queries';

const DONE_VISIBILITY_MS = 3 * DAY_MS;

function RequestRow({
  callback: {id, name, phone, createdAt, doneAt},
  now,
}: {
  callback: PortalCallback;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const time = useIsPendingSync(id)
    ? t('sync.pending')
    : formatTimestamp(doneAt ?? createdAt, now);
  const isDone = doneAt !== null;
  return (
    <ListRow
      leading={
        isDone ? (
          <IconTile icon={CircleCheck} tone="success" />
        ) : (
          <IconTile icon={PhoneIncoming} tone="warning" />
        )
      }
      title={t(isDone ? 'portal.callbackDone' : 'portal.callbackRequested')}
      subtitle={[time, name, phone].filter(Boolean).join(' · ')}
    />
  );
}

/** The state of the company's latest callback requests. */
export function CallbackRequests(): ReactElement | null {
  const now = useNow();
  const callbacks = useRecords(RECENT_CALLBACKS_QUERY).rows.filter(
    ({doneAt}) => doneAt === null || now - doneAt < DONE_VISIBILITY_MS,
  );
  if (callbacks.length === 0) return null;
  return (
    <RowGroup>
      {callbacks.map(callback => (
        <RequestRow key={callback.id} callback={callback} now={now} />
      ))}
    </RowGroup>
  );
}
