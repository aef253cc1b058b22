import {
  getClockState,
  getUsedFraction,
  type Priority,
  type SlaClockName,
  type SlaClockState,
  type TicketSla,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from '@app/components/progress-bar';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {useAccount} from '@app/providers/AccountContext';
import {useTheme, type Tone} from '@app/theme';
import {describeCountdown} from '../../describeClock';
import {styles} from './styles';

const TONE_BY_STATE: Record<SlaClockState, Tone> = {
  onTrack: 'success',
  atRisk: 'danger',
  breached: 'danger',
  paused: 'neutral',
  met: 'success',
  missed: 'danger',
};

interface Props {
  sla: TicketSla;
  name: SlaClockName;
  priority: Priority;
  now: number;
}

export function ClockRow({sla, name, priority, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {formatTimestamp} = useFormat();
  const {tenant} = useAccount();
  const {dueAt, completedAt} = sla[name];
  const state = getClockState(sla, name, now);
  const tone = TONE_BY_STATE[state];
  const isStopped = state === 'paused' || state === 'met' || state === 'missed';
  const label = isStopped
    ? t(`sla.clocks.${name}`)
    : t(`sla.dueBy.${name}`, {time: formatTimestamp(dueAt, now)});

  return (
    <View style={styles.clock}>
      <Row>
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" style={{color: tones[tone].text}}>
          {isStopped ? t(`sla.${state}`) : describeCountdown(t, dueAt, now)}
        </Text>
      </Row>
      {completedAt === null && (
        <ProgressBar
          label={label}
          fraction={getUsedFraction(sla, priority, name, {tenant, now})}
          tone={tone}
        />
      )}
    </View>
  );
}
