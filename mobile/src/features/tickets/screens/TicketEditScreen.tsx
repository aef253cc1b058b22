import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {TicketForm} from '../components/ticket-form';
import {useTicketCommands} from '../hooks/useTicketCommands';

export function TicketEditScreen({
  route,
}: ScreenProps<'TicketEdit'>): ReactElement {
  const {t} = useTranslation();
  const {updateTicket, dispatchTicket} = useTicketCommands();
  const state = useRecord('tickets', route.params.ticketId);
  const ticket = useInitialRecord(state.record);

  if (!ticket)
    return <MissingRecordScreen title={t('tickets.edit')} state={state} />;
  return (
    <TicketForm
      ticket={ticket}
      initialValues={ticket}
      onSave={async ({isAutoAssigned, ...fields}, references) =>
        (await updateTicket(ticket, fields, references)) &&
        (!isAutoAssigned || dispatchTicket(ticket, fields.assigneeId))
      }
    />
  );
}
