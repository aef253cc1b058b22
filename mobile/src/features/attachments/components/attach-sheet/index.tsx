import type {AttachmentInfo} from '@servitakt/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {PermissionCard} from '@app/components/permission-card';
import {Sheet} from '@app/components/sheet';
import type {FileSource} from '@app/device/files';
import {useTheme} from '@app/theme';
import {usePickAttachments} from '../../hooks/usePickAttachments';

const SOURCES = [
  {source: 'camera', icon: Camera, tone: 'info'},
  {source: 'library', icon: Images, tone: 'success'},
  {source: 'documents', icon: FileText, tone: 'progress'},
] as const;

interface Props {
  attachments: readonly AttachmentInfo[];
  /** Receives `attachments` followed by the picked files. */
  onChange: (attachments: AttachmentInfo[]) => void;
  onClose: () => void;
}

export function AttachSheet({
  attachments,
  onChange,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const pickAttachments = usePickAttachments(attachments);
  const [activeSource, setActiveSource] = useState<FileSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickFrom(source: FileSource): Promise<void> {
    setActiveSource(source);
    const result = await pickAttachments(source);
    setActiveSource(null);
    if (result === 'permissionDenied') {
      setIsCameraDenied(true);
      return;
    }
    if (result.length > 0) onChange([...attachments, ...result]);
    onClose();
  }

  return (
    <Sheet title={t('attachments.attach')} onClose={onClose}>
      {isCameraDenied && (
        <PermissionCard permission="camera" icon={CameraOff} />
      )}
      <View>
        {SOURCES.map(({source, icon, tone}) => (
          <ListRow
            key={source}
            title={t(`attachments.sources.${source}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              source === activeSource ? (
                <ActivityIndicator color={colors.secondaryText} />
              ) : null
            }
            isDisabled={activeSource !== null}
            onPress={() => void pickFrom(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
