import {useNavigation} from '@react-navigation/native';
import type {Ticket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@app/components/chip';
import {ListRow} from '@app/components/list-row';
import {useWorkflow} from '@app/features/workflow';
import {styles} from './styles';

/** A ticket in a card of rows, with its status. */
export function TicketRow({
  ticket,
  subtitle,
}: {
  ticket: Ticket;
  subtitle: string;
}): ReactElement {
  const navigation = useNavigation();
  const status = useWorkflow().rows.find(({id}) => id === ticket.statusId);
  return (
    <ListRow
      title={ticket.title}
      subtitle={subtitle}
      trailing={
        status && (
          <View style={styles.status}>
            <Chip label={status.name} tone={status.color} />
          </View>
        )
      }
      onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
    />
  );
}
