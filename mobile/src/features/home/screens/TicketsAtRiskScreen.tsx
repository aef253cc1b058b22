import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Screen} from '@app/components/screen';
import {Text} from '@app/components/text';
import {TicketList} from '@app/features/tickets';
import {useTicketsAtRisk} from '../hooks/useTicketsAtRisk';

export function TicketsAtRiskScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('sla.atRisk')}>
      <TicketList
        tickets={useTicketsAtRisk()}
        header={
          <Text variant="caption" color="secondaryText">
            {t('sla.atRiskHint')}
          </Text>
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('sla.noneAtRiskTitle')}
            hint={t('sla.noneAtRiskHint')}
          />
        }
      />
    </Screen>
  );
}
