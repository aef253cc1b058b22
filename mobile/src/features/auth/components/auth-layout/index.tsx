import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HeaderSurface} from '@app/components/header-surface';
import {IconButton} from '@app/components/icon-button';
import {Logo} from '@app/components/logo';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useLanguage} from '@app/i18n/useFormat';
import {useDisplayStore} from '@app/store/display.store';
import {space} from '@app/theme';
import {useStyles} from './styles';

/** Keeps the submit button below the focused field visible. */
const KEYBOARD_CLEARANCE = 130;

interface Props {
  title: string;
  subtitle: string;
  onBack?: () => void;
  /** Leaves more room for a long form. */
  isCompact?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  onBack,
  isCompact = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const otherLanguage = useLanguage() === 'de' ? 'en' : 'de';

  return (
    <HeaderSurface style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={styles.bar}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <Touchable
            onPress={() => useDisplayStore.setState({language: otherLanguage})}
            hitSlop={6}
            style={styles.languageButton}>
            <Text variant="label" color="onHeader">
              {t(`common.languages.${otherLanguage}`)}
            </Text>
          </Touchable>
        </View>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <Logo size={isCompact ? 40 : 84} />
          <Text variant={isCompact ? 'screen' : 'display'} color="onHeader">
            {t('common.appName')}
          </Text>
          {!isCompact && (
            <Text color="onHeaderSecondary">{t('auth.tagline')}</Text>
          )}
        </View>
        <View style={[styles.panel, {paddingBottom: bottom + space.md}]}>
          <View>
            <Text variant="screen" role="heading">
              {title}
            </Text>
            <Text color="secondaryText">{subtitle}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </HeaderSurface>
  );
}
