import {findNextClock, isSlaAtRisk, type Ticket} from '@servitakt/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {describeCardCountdown} from '../../describeClock';

interface Props {
  ticket: Ticket;
  now: number;
}

/** The countdown of the clock that is due next. Renders nothing without an SLA or once closed. */
export function SlaChip({ticket, now}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {sla} = ticket;
  if (!sla || ticket.isClosed) return null;
  const name = findNextClock(sla);
  if (!name) return <Chip label={t('sla.paused')} icon={Pause} />;
  const isAtRisk = isSlaAtRisk(ticket, now);
  return (
    <Chip
      label={describeCardCountdown(t, name, sla[name].dueAt, now)}
      tone={isAtRisk ? 'danger' : 'neutral'}
      icon={isAtRisk ? AlarmClock : Clock}
    />
  );
}
