import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {ProgressBar} from '@app/components/progress-bar';
import {Section} from '@app/components/section';
import {
  ALL_CUSTOMERS_QUERY,
  CustomerCreateSheet,
} from '@app/features/customers';
import {MAILBOXES_QUERY} from '@app/features/mail';
import {buildTicketsQuery} from '@app/features/tickets';
import {useToggle} from '@app/hooks/useToggle';
import {useAccount, usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';

/** The first steps of a new company. It disappears once all are done. */
export function SetupChecklist(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tenant} = useAccount();
  const canSetUp = usePermission('manageCustomers');
  const customers = useRecords(canSetUp ? ALL_CUSTOMERS_QUERY : null);
  const tickets = useRecords(canSetUp ? buildTicketsQuery({}, 1) : null);
  const canConnectMailbox = usePermission('manageMailboxes');
  const mailboxes = useRecords(canConnectMailbox ? MAILBOXES_QUERY : null);
  const customerCreation = useToggle();

  const steps = [
    {
      title: t('home.setup.company'),
      hint: tenant.name,
      icon: Check,
      isDone: true,
    },
    {
      title: t('home.setup.customer'),
      hint: t('home.setup.customerHint'),
      icon: Building,
      isDone: customers.rows.length > 0,
      onPress: customerCreation.open,
    },
    {
      title: t('home.setup.ticket'),
      hint: t('home.setup.ticketHint'),
      icon: Ticket,
      isDone: tickets.rows.length > 0,
      onPress: () => navigation.navigate('TicketCreate'),
    },
    ...(canConnectMailbox
      ? [
          {
            title: t('mail.connect'),
            hint: t('home.setup.mailboxHint'),
            icon: Inbox,
            isDone: mailboxes.rows.length > 0,
            onPress: () => navigation.navigate('Mailboxes'),
          },
        ]
      : []),
  ];
  const doneCount = steps.filter(({isDone}) => isDone).length;
  const isLoaded = [customers, tickets, mailboxes].every(
    ({status}) => status === 'ready',
  );
  if (
    !canSetUp ||
    !isLoaded ||
    (doneCount === steps.length && !customerCreation.isOpen)
  )
    return null;

  return (
    <Section title={t('home.setup.title')}>
      <ProgressBar
        label={t('home.setup.title')}
        fraction={doneCount / steps.length}
      />
      <RowGroup>
        {steps.map(({title, hint, icon, isDone, onPress}) => (
          <ListRow
            key={title}
            title={title}
            subtitle={hint}
            leading={
              isDone ? (
                <IconTile icon={Check} tone="success" />
              ) : (
                <IconTile icon={icon} />
              )
            }
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </RowGroup>
      {customerCreation.isOpen && (
        <CustomerCreateSheet onClose={customerCreation.close} />
      )}
    </Section>
  );
}
