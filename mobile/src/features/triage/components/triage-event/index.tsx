import {useNavigation} from '@react-navigation/native';
import type {TicketEvent} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import Merge from 'lucide-react-native/icons/merge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import type {Format} from '@app/i18n/useFormat';

type TriageEvent = Extract<
  TicketEvent,
  {type: 'mergedInto' | 'mergedFrom' | 'spamChanged' | 'followUpChanged'}
>;

export function describeTriageEvent(
  t: TFunction,
  formatDate: Format['formatDate'],
  event: TriageEvent,
): string {
  switch (event.type) {
    case 'mergedInto':
    case 'mergedFrom':
      return t(`triage.events.${event.type}`, {number: event.ticketNumber});
    case 'spamChanged':
      return t(event.isSpam ? 'triage.discarded' : 'triage.events.restored');
    case 'followUpChanged':
      return event.followUpDay
        ? t('triage.followUpOn', {date: formatDate(event.followUpDay)})
        : t('triage.events.followUpRemoved');
  }
}

interface Props {
  event: Extract<TicketEvent, {type: 'mergedFrom'}>;
  time: string;
}

/** Leads from a thread to a ticket that was merged into it, which keeps its description and history. */
export function MergedTicketLink({
  event: {ticketId, ticketNumber, ticketTitle},
  time,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Merge} tone="progress" />}
        title={t('triage.events.mergedFrom', {number: ticketNumber})}
        subtitle={`${ticketTitle} · ${time}`}
        onPress={() => navigation.navigate('TicketDetail', {ticketId})}
      />
    </RowGroup>
  );
}
