import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDebouncedValue} from '@app/hooks/useDebouncedValue';
import {useTheme} from '@app/theme';
import {IconButton} from '../icon-button';
import {Input} from '../input';
import {useStyles} from './styles';

interface Props {
  placeholder: string;
  /** Called after a pause in typing. The field owns its text; change its `key` to clear it. */
  onSearch: (text: string) => void;
  isOnHeader?: boolean;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  onSearch,
  isOnHeader = false,
  autoFocus,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => reportSearch(debouncedText), [debouncedText]);

  const hintColor = isOnHeader ? 'onHeaderSecondary' : 'secondaryText';
  return (
    <View style={[styles.field, isOnHeader && styles.headerField]}>
      <Search size={18} color={colors[hintColor]} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, isOnHeader && styles.headerInput]}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color={hintColor}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}
