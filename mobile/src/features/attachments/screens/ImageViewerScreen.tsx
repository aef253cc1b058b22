import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {Screen, ScrollBody} from '@app/components/screen';
import {showToast} from '@app/components/toast-host/showToast';
import type {ScreenProps} from '@app/navigation/routes';
import {useDependencies} from '@app/providers/DependenciesContext';
import {ZoomableImage} from '../components/zoomable-image';

export function ImageViewerScreen({
  route,
}: ScreenProps<'ImageViewer'>): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const {uri, name, contentType} = route.params;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const share = {
    icon: Share,
    label: t('attachments.share'),
    onPress: () =>
      void device
        .shareFile(uri, contentType)
        .catch(() => showToast('error', t('common.noAppForLink'))),
  };
  return (
    <Screen title={name} actions={<IconButton {...share} />}>
      {isUnreadable ? (
        <ScrollBody>
          <EmptyState
            icon={ImageOff}
            title={t('attachments.unreadableTitle')}
            hint={t('attachments.unreadableHint')}
            action={share}
          />
        </ScrollBody>
      ) : (
        <ZoomableImage
          uri={uri}
          label={name}
          onError={() => setIsUnreadable(true)}
        />
      )}
    </Screen>
  );
}
