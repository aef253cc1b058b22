import type {Ticket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useNow} from '@app/hooks/useNow';
import {useToggle} from '@app/hooks/useToggle';
import {useRecordResponse} from '../../hooks/useRecordResponse';
import {ClockRow} from './ClockRow';
import {styles} from './styles';

/** Both clocks of a ticket. Renders nothing without an SLA. */
export function SlaPanel({ticket}: {ticket: Ticket}): ReactElement | null {
  const {t} = useTranslation();
  const now = useNow();
  const confirmation = useToggle();
  const recordResponse = useRecordResponse();
  const {sla, priority} = ticket;
  if (!sla) return null;

  return (
    <View style={styles.panel}>
      <ClockRow sla={sla} name="response" priority={priority} now={now} />
      {sla.response.completedAt === null && (
        <Touchable
          hitSlop={13}
          onPress={confirmation.open}
          style={styles.action}>
          <Text variant="label" color="accentText">
            {t('sla.recordResponse')}
          </Text>
        </Touchable>
      )}
      <ClockRow sla={sla} name="resolution" priority={priority} now={now} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('sla.recordResponseTitle')}
          message={t('sla.recordResponseHint')}
          confirmLabel={t('sla.recordResponseConfirm')}
          isDestructive={false}
          onConfirm={() => void recordResponse(ticket)}
          onClose={confirmation.close}
        />
      )}
    </View>
  );
}
