import {useNavigation} from '@react-navigation/native';
import type {Ticket} from '@servitakt/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Merge from 'lucide-react-native/icons/merge';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {useToggle} from '@app/hooks/useToggle';
import {useFormat} from '@app/i18n/useFormat';
import {useRecord} from '@app/sync';
import {useTriageCommands} from '../../hooks/useTriageCommands';
import {FollowUpSheet} from '../follow-up-sheet';

function SpamCard({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const {setSpam} = useTriageCommands(ticket);
  return (
    <Card role="status">
      <ListRow
        leading={<IconTile icon={Ban} tone="danger" />}
        title={t('triage.discarded')}
        subtitle={t('triage.discardedHint')}
      />
      <Button
        label={t('triage.restore')}
        icon={Undo}
        variant="secondary"
        onPress={() => void setSpam(false)}
      />
    </Card>
  );
}

function MergedCard({targetId}: {targetId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const target = useRecord('tickets', targetId).record;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Merge} tone="progress" />}
        title={
          target?.number
            ? t('triage.events.mergedInto', {number: target.number})
            : t('triage.merged')
        }
        subtitle={target?.title}
        onPress={() =>
          navigation.navigate('TicketDetail', {ticketId: targetId})
        }
      />
    </RowGroup>
  );
}

/** Says that `ticket` is discarded or merged, or shows its follow-up. */
export function TriageStatus({ticket}: {ticket: Ticket}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const sheet = useToggle();
  if (ticket.isSpam) return <SpamCard ticket={ticket} />;
  if (ticket.mergedIntoId) return <MergedCard targetId={ticket.mergedIntoId} />;
  if (!ticket.followUpDay) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarClock} tone="info" />}
          title={t('triage.followUp')}
          subtitle={formatDate(ticket.followUpDay, 'longDate')}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && <FollowUpSheet ticket={ticket} onClose={sheet.close} />}
    </>
  );
}
