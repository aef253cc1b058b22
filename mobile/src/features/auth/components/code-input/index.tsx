import {CODE_LENGTH} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Input} from '@app/components/input';
import {Text} from '@app/components/text';
import {useStyles} from './styles';

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that paste and the system's code autofill work. */
export function CodeInput({code, onChange}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox]}>
            <Text variant="screen">{code[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={t('auth.code')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}
