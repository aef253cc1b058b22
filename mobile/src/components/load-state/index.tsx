import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoadStatus} from '@app/sync';
import {EmptyState} from '../empty-state';
import {Skeleton} from '../skeleton';

interface Props {
  state: {status: LoadStatus; retry: () => void};
  /** Shown if loading has succeeded and found nothing. */
  empty: ReactElement;
  isCompact?: boolean;
}

/** Stands in for content that has no rows, and says why. */
export function LoadState({
  state: {status, retry},
  empty,
  isCompact,
}: Props): ReactElement {
  const {t} = useTranslation();
  switch (status) {
    case 'ready':
      return empty;
    case 'loading':
      return <Skeleton cardCount={isCompact ? 2 : 5} />;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('common.offlineTitle')}
          hint={t('common.offlineHint')}
          isCompact={isCompact}
        />
      );
    case 'forbidden':
      return (
        <EmptyState
          icon={Lock}
          title={t('common.forbiddenTitle')}
          hint={t('common.forbiddenHint')}
          isCompact={isCompact}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          title={t('common.loadFailedTitle')}
          hint={t('common.loadFailedHint')}
          action={{label: t('common.tryAgain'), onPress: retry}}
          isCompact={isCompact}
        />
      );
  }
}
