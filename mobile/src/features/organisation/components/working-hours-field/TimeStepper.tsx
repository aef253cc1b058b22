import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {formatMinuteOfDay} from '@app/i18n/describeWorkingHours';
import {useStyles} from './styles';

export const STEP_MINUTES = 15;

interface Props {
  label: string;
  minute: number;
  minMinute: number;
  maxMinute: number;
  onChange: (minute: number) => void;
}

export function TimeStepper({
  label,
  minute,
  minMinute,
  maxMinute,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Row style={styles.stepper}>
        <IconButton
          icon={Minus}
          color="text"
          label={t('organisation.earlier', {label})}
          onPress={() => onChange(Math.max(minMinute, minute - STEP_MINUTES))}
        />
        <Text variant="title" aria-live="polite" style={styles.time}>
          {formatMinuteOfDay(minute)}
        </Text>
        <IconButton
          icon={Plus}
          color="text"
          label={t('organisation.later', {label})}
          onPress={() => onChange(Math.min(maxMinute, minute + STEP_MINUTES))}
        />
      </Row>
    </Row>
  );
}
