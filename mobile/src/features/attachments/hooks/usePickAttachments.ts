import {
  isWithinUploadLimits,
  MAX_ATTACHMENT_MEGABYTES,
  MAX_NAME_LENGTH,
  MAX_UPLOAD_COUNT,
  normalizeContentType,
  type AttachmentInfo,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import type {FileSource, PickedFile} from '@app/device/files';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useSyncClient} from '@app/sync/SyncContext';

type PickAttachments = (
  source: FileSource,
) => Promise<AttachmentInfo[] | 'permissionDenied'>;

/** Picks files and keeps those on the device that fit beside `existing`. The user is told about the others. */
export function usePickAttachments(
  existing: readonly AttachmentInfo[],
): PickAttachments {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const {files} = useSyncClient();

  async function keepFiles(
    pickedFiles: PickedFile[],
  ): Promise<AttachmentInfo[]> {
    const added: AttachmentInfo[] = [];
    for (const {uri, name, contentType, size} of pickedFiles) {
      const info = {
        id: device.generateId(),
        name: name.slice(-MAX_NAME_LENGTH),
        contentType: normalizeContentType(contentType),
        size,
      };
      if (isWithinUploadLimits([...existing, ...added, info])) {
        await files.keepPickedFile(uri, info);
        added.push(info);
      } else {
        showToast(
          'error',
          t('attachments.limitExceeded', {
            name,
            fileCount: MAX_UPLOAD_COUNT,
            megabytes: MAX_ATTACHMENT_MEGABYTES,
          }),
        );
      }
    }
    return added;
  }

  async function requestCamera(): Promise<boolean> {
    if ((await device.getPermissionStatus('camera')) === 'denied') return false;
    return (await device.requestPermission('camera')) === 'granted';
  }

  return async source => {
    try {
      if (source === 'camera' && !(await requestCamera()))
        return 'permissionDenied';
      return await keepFiles(await device.pickFiles(source));
    } catch {
      showToast('error', t('attachments.pickFailed'));
      return [];
    }
  };
}
