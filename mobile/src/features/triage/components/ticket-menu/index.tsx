import {useNavigation} from '@react-navigation/native';
import {isInWorkflow, type Ticket} from '@servitakt/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useTriageCommands} from '../../hooks/useTriageCommands';
import {FollowUpSheet} from '../follow-up-sheet';
import {MergeSheet} from '../merge-sheet';

const ACTIONS = [
  {value: 'edit', labelKey: 'tickets.edit', icon: Pencil, tone: 'neutral'},
  {
    value: 'followUp',
    labelKey: 'triage.followUp',
    icon: CalendarClock,
    tone: 'info',
  },
  {value: 'merge', labelKey: 'triage.merge', icon: Merge, tone: 'progress'},
  {value: 'spam', labelKey: 'triage.discard', icon: Ban, tone: 'danger'},
] as const;

/** The "…" button of the detail header. A merged or discarded ticket has none. */
export function TicketMenu({ticket}: {ticket: Ticket}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setSpam} = useTriageCommands(ticket);
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'followUp' | 'merge' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  function runAction(action: (typeof ACTIONS)[number]['value']): void {
    if (action === 'edit')
      navigation.navigate('TicketEdit', {ticketId: ticket.id});
    else if (action === 'spam') void setSpam(true);
    else setOpenSheet(action);
  }

  if (!isInWorkflow(ticket)) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('triage.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('triage.menu')}
          subtitle={ticket.title}
          options={ACTIONS.map(({value, labelKey, icon, tone}) => ({
            value,
            label: t(labelKey),
            hint: t(`triage.menuHints.${value}`),
            leading: <IconTile icon={icon} tone={tone} />,
          }))}
          onSelect={runAction}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'followUp' && (
        <FollowUpSheet ticket={ticket} onClose={closeSheet} />
      )}
      {openSheet === 'merge' && (
        <MergeSheet ticket={ticket} onClose={closeSheet} />
      )}
    </>
  );
}
