import type {HistoryEntry, TicketEvent} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeTriageEvent, MergedTicketLink} from '@app/features/triage';
import {useFormat, type Format} from '@app/i18n/useFormat';
import {DispatchLine} from './DispatchLine';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

function describeEvent(
  t: TFunction,
  {formatDate, formatDuration}: Format,
  event: TicketEvent,
): string {
  switch (event.type) {
    case 'created':
    case 'descriptionChanged':
      return t(`tickets.events.${event.type}`);
    case 'mergedInto':
    case 'mergedFrom':
    case 'spamChanged':
    case 'followUpChanged':
      return describeTriageEvent(t, formatDate, event);
    case 'acknowledged':
      return t('tickets.events.acknowledged', {email: event.recipient});
    case 'responseRecorded':
      return t('sla.responseRecorded');
    case 'slaBreached':
      return t(`sla.breaches.${event.clock}`);
    case 'dispatched': {
      const [assignee] = event.decision.candidates;
      return assignee
        ? t('dispatch.assigned', {name: assignee.name})
        : t('dispatch.nobody');
    }
    case 'statusChanged':
      return t('tickets.events.statusChanged', {name: event.statusName});
    case 'titleChanged':
      return t('tickets.events.titleChanged', {title: event.title});
    case 'priorityChanged':
      return t('tickets.events.priorityChanged', {
        name: t(`tickets.priorities.${event.priority}`),
      });
    case 'estimateChanged':
      return t('tickets.events.estimateChanged', {
        duration: formatDuration(event.estimatedMinutes),
      });
    case 'assigneeChanged':
      return event.assigneeName
        ? t('tickets.events.assigned', {name: event.assigneeName})
        : t('tickets.events.unassigned');
    case 'customerChanged':
      return t('tickets.events.customerChanged', {
        name: event.customerName ?? t('tickets.noCustomer'),
      });
    case 'categoryChanged':
      return t('workflow.categoryChanged', {
        name: event.categoryName ?? t('workflow.noCategory'),
      });
    case 'contactChanged':
      return t('tickets.events.contactChanged', {
        name: event.contactName ?? t('customers.noContact'),
      });
  }
}

export function HistoryLine({
  entry,
  time,
}: {
  entry: HistoryEntry;
  time: string;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const description = entry.events
    .map(event => describeEvent(t, format, event))
    .join(', ');
  const merge = entry.events.find(event => event.type === 'mergedFrom');
  if (merge) return <MergedTicketLink event={merge} time={time} />;
  const dispatch = entry.events.find(event => event.type === 'dispatched');
  if (dispatch)
    return (
      <DispatchLine
        decision={dispatch.decision}
        label={description}
        time={time}
      />
    );
  return (
    <View style={styles.historyLine}>
      <EntryHeader
        icon={Route}
        label={[description, entry.authorName].filter(Boolean).join(' · ')}
        time={time}
      />
    </View>
  );
}
