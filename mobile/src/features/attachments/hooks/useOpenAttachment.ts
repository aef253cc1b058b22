import {useNavigation} from '@react-navigation/native';
import type {AttachmentInfo} from '@servitakt/domain';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {getErrorKind} from '@app/firebase/requestError';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useIsOnline} from '@app/sync';
import {useSyncClient} from '@app/sync/SyncContext';
import {isViewableImage} from '../describeFile';

/** Downloads a file unless it is on the device. An image opens in the app, any other file in the share sheet. */
export function useOpenAttachment(): {
  openAttachment: (info: AttachmentInfo) => void;
  isOpening: boolean;
} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useDependencies();
  const {files} = useSyncClient();
  const isOnline = useIsOnline();
  const {mutate, isPending} = useMutation({
    mutationFn: async (info: AttachmentInfo) =>
      (await files.findUri(info)) ??
      (isOnline ? files.downloadFile(info) : null),
    onError: error => showToast('error', t(`errors.${getErrorKind(error)}`)),
  });

  function showFile(
    {name, contentType}: AttachmentInfo,
    uri: string | null,
  ): void {
    if (uri === null) showToast('error', t('attachments.offline'));
    else if (isViewableImage({contentType}))
      navigation.navigate('ImageViewer', {uri, name, contentType});
    else
      device
        .shareFile(uri, contentType)
        .catch(() => showToast('error', t('common.noAppForLink')));
  }

  return {
    // This callback is skipped if the user has left the screen meanwhile.
    openAttachment: info =>
      mutate(info, {onSuccess: uri => showFile(info, uri)}),
    isOpening: isPending,
  };
}
