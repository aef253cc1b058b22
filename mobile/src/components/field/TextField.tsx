import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../icon-button';
import {Input, type InputProps} from '../input';
import {Field} from '.';
import {useStyles} from './styles';

const PROPS_BY_KIND = {
  text: {},
  multiline: {multiline: true},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  password: {autoCapitalize: 'none', autoCorrect: false},
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  hint?: string;
  /** Selects the keyboard and the input behaviour. */
  kind?: keyof typeof PROPS_BY_KIND;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View
        style={[
          styles.control,
          error && styles.invalid,
          isFocused && styles.focused,
        ]}>
        <Input
          {...PROPS_BY_KIND[kind]}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={kind === 'password' && !isRevealed}
          style={[styles.input, kind === 'multiline' && styles.multilineInput]}
        />
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
