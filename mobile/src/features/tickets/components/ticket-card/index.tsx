import {isSlaAtRisk, type Ticket, type WorkflowStatus} from '@servitakt/domain';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {Chip, PendingSyncChip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {SlaChip} from '@app/features/sla';
import {FollowUpChip} from '@app/features/triage';
import {useFormat} from '@app/i18n/useFormat';
import {PRIORITY_APPEARANCES} from '../../appearance';
import {getTicketCaption} from '../../describeTicket';
import {useStyles} from './styles';

interface Props {
  ticket: Ticket;
  now: number;
  /** Omitted on the board, where the column names the status. */
  status?: WorkflowStatus;
  onStatusPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TicketCard({
  ticket,
  now,
  status,
  onStatusPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAge} = useFormat();
  const {priority} = ticket;
  const isAtRisk = isSlaAtRisk(ticket, now);
  const hasCountdown = ticket.sla !== null && !ticket.isClosed;

  return (
    <Card style={[styles.card, isAtRisk && styles.atRiskCard, style]}>
      {isAtRisk && <View style={styles.stripe} />}
      <Row>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={styles.caption}>
          {getTicketCaption(t, ticket)}
        </Text>
        <Avatar name={ticket.assigneeName} />
      </Row>
      <Text variant="strong" numberOfLines={2}>
        {ticket.title}
      </Text>
      <Row isWrapping style={styles.chips}>
        <PendingSyncChip recordId={ticket.id} />
        <SlaChip ticket={ticket} now={now} />
        {!hasCountdown && ticket.number !== null && (
          <Chip label={formatAge(ticket.createdAt, now)} icon={Clock} />
        )}
        {priority !== 'normal' && (
          <Chip
            label={t(`tickets.priorities.${priority}`)}
            {...PRIORITY_APPEARANCES[priority]}
          />
        )}
        {status && (
          <Chip
            label={status.name}
            tone={status.color}
            action={
              onStatusPress && {
                label: t('tickets.statusButton', {status: status.name}),
                onPress: onStatusPress,
              }
            }
          />
        )}
        <FollowUpChip ticket={ticket} now={now} />
      </Row>
    </Card>
  );
}
