import type {Mailbox} from '@servitakt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {Notice} from '@app/components/notice';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useRecord} from '@app/sync';

const APPEARANCE = {
  waiting: {tone: 'neutral', icon: Clock},
  connected: {tone: 'success', icon: CircleCheck},
  failing: {tone: 'danger', icon: TriangleAlert},
} as const;

/** The last successful poll, and the cause if the latest one failed. */
export function MailboxStatus({mailbox}: {mailbox: Mailbox}): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const now = useNow();
  const {record: state, status: loadStatus} = useRecord(
    'mailboxStates',
    mailbox.id,
  );
  if (!state)
    return (
      <Row>
        <Chip
          label={t(
            loadStatus === 'loading' ? 'common.loading' : 'records.unavailable',
          )}
        />
      </Row>
    );
  const {lastError, lastSuccessAt} = state;
  const statusWithoutError = lastSuccessAt === null ? 'waiting' : 'connected';
  const status = lastError ? 'failing' : statusWithoutError;
  return (
    <>
      <Row isWrapping>
        <Chip label={t(`mail.statuses.${status}`)} {...APPEARANCE[status]} />
        <Text variant="caption" color="secondaryText">
          {lastSuccessAt === null
            ? t('mail.neverFetched')
            : t('mail.lastFetched', {
                time: formatTimestamp(lastSuccessAt, now),
              })}
        </Text>
      </Row>
      {lastError && (
        <Notice tone="danger" message={t(`mail.errors.${lastError.kind}`)} />
      )}
    </>
  );
}
