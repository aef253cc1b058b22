import type {Ticket} from '@servitakt/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar} from '@app/components/action-bar';
import {useOpenLink} from '@app/hooks/useOpenLink';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';
import {useTicketCommands} from '../../hooks/useTicketCommands';

interface Props {
  ticket: Ticket;
  onChangeStatus: () => void;
  onAssign: () => void;
  onAddTask: () => void;
}

export function TicketActions({
  ticket,
  onChangeStatus,
  onAssign,
  onAddTask,
}: Props): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {updateTicket} = useTicketCommands();
  const {callPhone} = useOpenLink();
  const contact = useRecord('contacts', ticket.contactId).record;
  const customer = useRecord('customers', ticket.customerId).record;
  const phone = contact?.phone ?? contact?.mobilePhone ?? customer?.phone;
  const takeTicket = (): void =>
    void updateTicket(ticket, {assigneeId: user.id}, {assignee: user});

  return (
    <ActionBar
      actions={[
        ticket.assigneeId === null
          ? {icon: Hand, label: t('tickets.take'), onPress: takeTicket}
          : {
              icon: ArrowRightLeft,
              label: t('records.fields.statusId'),
              onPress: onChangeStatus,
            },
        {icon: UserRoundPlus, label: t('tickets.assign'), onPress: onAssign},
        {icon: ListChecks, label: t('tasks.task'), onPress: onAddTask},
        {
          icon: Phone,
          label: t('common.call'),
          onPress: phone ? () => callPhone(phone) : undefined,
        },
      ]}
    />
  );
}
