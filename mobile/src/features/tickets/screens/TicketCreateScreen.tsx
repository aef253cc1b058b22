import {DEFAULT_ESTIMATED_MINUTES} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import type {ScreenProps} from '@app/navigation/routes';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {TicketForm} from '../components/ticket-form';
import {useTicketCommands} from '../hooks/useTicketCommands';

export function TicketCreateScreen({
  navigation,
  route,
}: ScreenProps<'TicketCreate'>): ReactElement {
  const user = useCurrentUser();
  const {createTicket} = useTicketCommands();
  const [ticketId] = useState(useDependencies().device.generateId);

  return (
    <TicketForm
      ticket={null}
      initialValues={{
        title: '',
        description: '',
        customerId: route.params?.customerId ?? null,
        contactId: route.params?.contactId ?? null,
        categoryId: null,
        priority: 'normal',
        assigneeId: user.role === 'technician' ? user.id : null,
        estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
      }}
      onSave={(fields, references) =>
        createTicket(ticketId, fields, references)
      }
      onSaved={() => navigation.replace('TicketDetail', {ticketId})}
    />
  );
}
