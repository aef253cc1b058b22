import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '@app/components/sheet';
import {Tile, TileGrid} from '@app/components/tile-grid';
import {CustomerCreateSheet} from '@app/features/customers';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';

export function QuickActionSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreateCustomer = usePermission('manageCustomers');
  const customerCreation = useToggle();

  function openForm(route: 'TicketCreate' | 'CallbackCreate'): void {
    onClose();
    navigation.navigate(route);
  }

  if (customerCreation.isOpen) {
    return (
      <CustomerCreateSheet
        onCreated={customerId =>
          navigation.navigate('CustomerDetail', {customerId})
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('home.quickActions')} onClose={onClose}>
      <TileGrid>
        <Tile
          icon={Ticket}
          tone="info"
          label={t('tickets.ticket')}
          onPress={() => openForm('TicketCreate')}
        />
        <Tile
          icon={PhoneCall}
          tone="warning"
          label={t('callbacks.callback')}
          onPress={() => openForm('CallbackCreate')}
        />
        {canCreateCustomer && (
          <Tile
            icon={Building}
            tone="success"
            label={t('customers.customer')}
            onPress={customerCreation.open}
          />
        )}
      </TileGrid>
    </Sheet>
  );
}
