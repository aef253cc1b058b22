import {useNavigation} from '@react-navigation/native';
import type {Ticket} from '@servitakt/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@app/components/touchable';

interface Props extends ComponentProps<typeof Touchable> {
  ticket: Ticket;
  /** Offered to screen readers, which can neither drag nor reach a chip inside the card. */
  onChangeStatus: () => void;
}

/** Opens the ticket's detail. */
export function TicketLink({
  ticket,
  onChangeStatus,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      testID="ticket-card"
      accessibilityActions={[
        {name: 'changeStatus', label: t('tickets.changeStatus')},
      ]}
      onAccessibilityAction={onChangeStatus}
      onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
      {...props}
    />
  );
}
