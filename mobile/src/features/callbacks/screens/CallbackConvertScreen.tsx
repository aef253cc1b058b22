import {
  DEFAULT_ESTIMATED_MINUTES,
  getCallbackLabel,
  MAX_NAME_LENGTH,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {TicketForm} from '@app/features/tickets';
import type {ScreenProps} from '@app/navigation/routes';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecord} from '@app/sync';
import {useCallbackCommands} from '../hooks/useCallbackCommands';

export function CallbackConvertScreen({
  navigation,
  route,
}: ScreenProps<'CallbackConvert'>): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {convertCallback} = useCallbackCommands();
  const [ticketId] = useState(useDependencies().device.generateId);
  const state = useRecord('callbacks', route.params.callbackId);
  const callback = state.record;
  if (!callback)
    return <MissingRecordScreen title={t('tickets.new')} state={state} />;

  const {topic, note, phone, customerId, contactId} = callback;
  // The portal shows the title, so the internal note goes only into the description.
  const title =
    topic.replace(/\s+/g, ' ') ||
    t('callbacks.ticketTitle', {name: getCallbackLabel(callback)});
  return (
    <TicketForm
      ticket={null}
      initialValues={{
        title: title.slice(0, MAX_NAME_LENGTH),
        description: [topic, note, `${t('common.phone')}: ${phone}`]
          .filter(Boolean)
          .join('\n\n'),
        customerId,
        contactId,
        categoryId: null,
        priority: 'normal',
        assigneeId: user.role === 'technician' ? user.id : null,
        estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
      }}
      onSave={(fields, references) =>
        convertCallback(callback, {...fields, id: ticketId}, references)
      }
      onSaved={() => navigation.replace('TicketDetail', {ticketId})}
    />
  );
}
