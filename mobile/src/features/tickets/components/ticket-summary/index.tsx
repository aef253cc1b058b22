import {useNavigation} from '@react-navigation/native';
import {isInWorkflow, type Ticket} from '@servitakt/domain';
import Building from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {Chip, PendingSyncChip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {SlaPanel} from '@app/features/sla';
import {useWorkflow} from '@app/features/workflow';
import {useTheme} from '@app/theme';
import {PRIORITY_APPEARANCES} from '../../appearance';
import {useTicketCommands} from '../../hooks/useTicketCommands';
import {AssigneeSheet} from '../assignee-sheet';
import {PrioritySheet} from '../priority-sheet';
import {StatusSheet} from '../status-sheet';
import {styles} from './styles';
import {TicketActions} from './TicketActions';

interface Props {
  ticket: Ticket;
  onAddTask: () => void;
}

/** The top of the detail screen: what the ticket is about, and the changes that take two taps. */
export function TicketSummary({ticket, onAddTask}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {updateTicket, dispatchTicket} = useTicketCommands();
  const status = useWorkflow().rows.find(({id}) => id === ticket.statusId);
  const [openSheet, setOpenSheet] = useState<
    'status' | 'priority' | 'assignee' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const {customerId, priority} = ticket;
  const priorityName = t(`tickets.priorities.${priority}`);
  const personName = ticket.contactName ?? ticket.requesterEmail;

  return (
    <>
      <Card>
        <Text variant="title" role="heading" selectable>
          {ticket.title}
        </Text>
        <Row isWrapping style={styles.parties}>
          <Touchable
            role="link"
            hitSlop={13}
            onPress={() =>
              customerId
                ? navigation.navigate('CustomerDetail', {customerId})
                : navigation.navigate('TicketEdit', {ticketId: ticket.id})
            }
            style={styles.party}>
            <Building size={15} color={colors.accentText} />
            <Text
              variant="label"
              color="accentText"
              numberOfLines={1}
              style={styles.partyName}>
              {ticket.customerName ?? t('tickets.chooseCustomer')}
            </Text>
          </Touchable>
          {personName && (
            <Row style={styles.party}>
              <UserRound size={15} color={colors.secondaryText} />
              <Text
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                style={styles.partyName}>
                {personName}
              </Text>
            </Row>
          )}
        </Row>
        <Row>
          <Row isWrapping style={styles.chips}>
            {status && (
              <Chip
                label={status.name}
                tone={status.color}
                action={{
                  label: t('tickets.statusButton', {status: status.name}),
                  onPress: () => setOpenSheet('status'),
                }}
              />
            )}
            <Chip
              label={priorityName}
              {...PRIORITY_APPEARANCES[priority]}
              action={{
                label: `${t('tickets.priority')}: ${priorityName}`,
                onPress: () => setOpenSheet('priority'),
              }}
            />
            <PendingSyncChip recordId={ticket.id} />
          </Row>
          <Touchable
            aria-label={`${t('tickets.assignee')}: ${ticket.assigneeName ?? t('tickets.unassigned')}`}
            hitSlop={6}
            onPress={() => setOpenSheet('assignee')}>
            <Avatar name={ticket.assigneeName} size={32} />
          </Touchable>
        </Row>
        {isInWorkflow(ticket) && <SlaPanel ticket={ticket} />}
      </Card>
      {isInWorkflow(ticket) && (
        <TicketActions
          ticket={ticket}
          onChangeStatus={() => setOpenSheet('status')}
          onAssign={() => setOpenSheet('assignee')}
          onAddTask={onAddTask}
        />
      )}
      {openSheet === 'status' && (
        <StatusSheet ticket={ticket} onClose={closeSheet} />
      )}
      {openSheet === 'priority' && (
        <PrioritySheet
          selected={priority}
          onSelect={value => void updateTicket(ticket, {priority: value})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assignee' && (
        <AssigneeSheet
          selectedId={ticket.assigneeId}
          savedId={ticket.assigneeId}
          departmentId={ticket.departmentId}
          onSelect={assignee =>
            void updateTicket(
              ticket,
              {assigneeId: assignee?.id ?? null},
              {assignee},
            )
          }
          onSelectAutomatic={() =>
            void dispatchTicket(ticket, ticket.assigneeId)
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
