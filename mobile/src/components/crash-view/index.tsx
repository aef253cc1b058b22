import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../empty-state';
import {HeaderSurface} from '../header-surface';
import {useStyles} from './styles';

export function CrashView({resetErrorBoundary}: FallbackProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.screen}>
      <HeaderSurface />
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{
          label: t('common.tryAgain'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </View>
  );
}
