import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '@app/theme';
import {Button} from '../button';
import {HeaderSurface} from '../header-surface';
import {Logo} from '../logo';
import {Text} from '../text';
import {useStyles} from './styles';

/** Continues the splash screen while fonts and providers are not ready. */
export function LaunchBackdrop(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.screen, styles.backdrop]}>
      <Logo size={96} />
    </View>
  );
}

/** Shown while the account loads. With `onRetry` it says that loading has failed. */
export function LaunchView({onRetry}: {onRetry?: () => void}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <HeaderSurface style={styles.screen}>
      <Logo size={96} />
      {onRetry ? (
        <>
          <Text color="onHeaderSecondary" style={styles.message}>
            {t('errors.unreachable')}
          </Text>
          <Button
            label={t('common.tryAgain')}
            variant="accent"
            onPress={onRetry}
          />
        </>
      ) : (
        <ActivityIndicator
          color={colors.accent}
          aria-label={t('common.loading')}
        />
      )}
    </HeaderSurface>
  );
}
