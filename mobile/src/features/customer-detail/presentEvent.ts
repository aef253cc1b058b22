import {CommonActions, type NavigationAction} from '@react-navigation/native';
import type {CustomerEvent} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {Tone} from '@app/theme';

interface EventPresentation {
  icon: LucideIcon;
  tone: Tone;
  /** The parts of the line below the title. */
  captions: (string | null)[];
  openAction: NavigationAction;
}

/** A module adds one case for each kind of history row that it writes. */
export function presentEvent(
  t: TFunction,
  {details, subjectId, actorName}: CustomerEvent,
): EventPresentation {
  switch (details.type) {
    case 'ticketCreated':
      return {
        icon: Ticket,
        tone: 'progress',
        captions: [
          `#${details.ticketNumber}`,
          t(`tickets.sources.${details.source}`),
        ],
        openAction: CommonActions.navigate('TicketDetail', {
          ticketId: subjectId,
        }),
      };
    case 'ticketClosed':
      return {
        icon: CircleCheck,
        tone: 'success',
        captions: [
          `#${details.ticketNumber}`,
          t('customers.events.ticketClosed'),
          actorName,
        ],
        openAction: CommonActions.navigate('TicketDetail', {
          ticketId: subjectId,
        }),
      };
    case 'callbackCreated':
      return {
        icon: PhoneCall,
        tone: 'info',
        captions: [t('callbacks.callback'), actorName],
        openAction: CommonActions.navigate('CallbackDetail', {
          callbackId: subjectId,
        }),
      };
    case 'contactAdded':
      return {
        icon: UserPlus,
        tone: 'warning',
        captions: [t('customers.events.contactAdded'), actorName],
        openAction: CommonActions.navigate('ContactDetail', {
          contactId: subjectId,
        }),
      };
  }
}
