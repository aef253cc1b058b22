import type {Ticket} from '@servitakt/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {getStatusAppearance, useWorkflow} from '@app/features/workflow';
import {getTicketLabel} from '../../describeTicket';
import {useTicketCommands} from '../../hooks/useTicketCommands';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

export function StatusSheet({ticket, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {changeStatus} = useTicketCommands();
  const statuses = useWorkflow().rows;
  const current = statuses.find(({id}) => id === ticket.statusId);

  return (
    <OptionSheet
      title={t('tickets.changeStatus')}
      subtitle={getTicketLabel(ticket)}
      options={statuses.map(status => {
        const isLocked =
          status !== current && !current?.allowedNext.includes(status.id);
        return {
          value: status.id,
          label: status.name,
          isDisabled: isLocked,
          hint: isLocked
            ? t('tickets.notReachable', {status: current?.name})
            : null,
          leading: isLocked ? (
            <IconTile icon={Lock} tone="neutral" />
          ) : (
            <IconTile {...getStatusAppearance(status)} />
          ),
        };
      })}
      selectedValue={ticket.statusId}
      onSelect={statusId => {
        const status = statuses.find(({id}) => id === statusId);
        if (status && status !== current) void changeStatus(ticket, status);
      }}
      onClose={onClose}
    />
  );
}
