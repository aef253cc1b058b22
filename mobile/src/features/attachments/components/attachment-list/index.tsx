import type {AttachmentInfo} from '@servitakt/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useLanguage} from '@app/i18n/useFormat';
import {useTheme} from '@app/theme';
import {formatFileSize, isViewableImage} from '../../describeFile';
import {useOpenAttachment} from '../../hooks/useOpenAttachment';
import {useStyles} from './styles';

/** Extends a chip to the minimum touch size. */
const HIT_SLOP = {top: 4, bottom: 4};

function AttachmentChip({
  info,
  onRemove,
}: {
  info: AttachmentInfo;
  onRemove?: () => void;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const language = useLanguage();
  const color = useTheme().colors.secondaryText;
  const {openAttachment, isOpening} = useOpenAttachment();
  const Icon = isViewableImage(info) ? ImageIcon : Paperclip;
  return (
    <View style={[styles.chip, onRemove && styles.removableChip]}>
      <Touchable
        aria-label={t('attachments.open', {name: info.name})}
        aria-busy={isOpening}
        disabled={isOpening}
        hitSlop={HIT_SLOP}
        onPress={() => openAttachment(info)}
        style={[styles.file, onRemove && styles.removableFile]}>
        {isOpening ? (
          <ActivityIndicator color={color} style={styles.spinner} />
        ) : (
          <Icon size={16} color={color} />
        )}
        <Text
          variant="label"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}>
          {info.name}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={styles.size}>
          {formatFileSize(info.size, language)}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('attachments.remove', {name: info.name})}
          hitSlop={HIT_SLOP}
          onPress={onRemove}
          style={styles.removeButton}>
          <X size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

interface Props {
  attachments: readonly AttachmentInfo[];
  /** Makes the files removable, and keeps them in one scrolling row. */
  onChange?: (attachments: AttachmentInfo[]) => void;
}

export function AttachmentList({
  attachments,
  onChange,
}: Props): ReactElement | null {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  const chips = attachments.map(info => (
    <AttachmentChip
      key={info.id}
      info={info}
      onRemove={
        onChange &&
        (() => onChange(attachments.filter(({id}) => id !== info.id)))
      }
    />
  ));
  return onChange ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollingRow}>
      {chips}
    </ScrollView>
  ) : (
    <Row isWrapping>{chips}</Row>
  );
}
