import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Text} from '@app/components/text';
import {useNow} from '@app/hooks/useNow';
import {styles} from './styles';

interface Props {
  availableAt: number;
  onPress: () => void;
}

export function ResendButton({availableAt, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const remainingSeconds = Math.round((availableAt - useNow(1000)) / 1000);
  if (remainingSeconds <= 0)
    return <Button label={t('auth.resend')} variant="link" onPress={onPress} />;
  return (
    <Text variant="caption" color="secondaryText" style={styles.countdown}>
      {t('auth.resendIn', {seconds: remainingSeconds})}
    </Text>
  );
}
