import {useNavigation} from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {LoadState} from '@app/components/load-state';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {CANNED_REPLIES_QUERY} from '../../queries';

interface Props {
  onSelect: (body: string) => void;
  onClose: () => void;
}

export function CannedReplyPickerSheet({
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('manageCannedReplies');
  const list = useRecords(CANNED_REPLIES_QUERY);

  function openSettings(): void {
    onClose();
    navigation.navigate('CannedReplies');
  }

  const empty = (
    <EmptyState
      isCompact
      icon={MessageSquareText}
      title={t('mail.noCannedRepliesTitle')}
      hint={t(
        canManage ? 'mail.noCannedRepliesHint' : 'mail.askForCannedReplies',
      )}
      action={
        canManage
          ? {label: t('mail.newCannedReply'), onPress: openSettings}
          : undefined
      }
    />
  );
  return (
    <OptionSheet
      title={t('mail.cannedReplies')}
      options={list.rows.map(({id, title, body}) => ({
        value: id,
        label: title,
        hint: body.replace(/\s+/g, ' '),
      }))}
      footer={
        list.rows.length === 0 ? (
          <LoadState isCompact state={list} empty={empty} />
        ) : (
          <LoadMoreButton list={list} />
        )
      }
      onSelect={selectedId =>
        onSelect(list.rows.find(({id}) => id === selectedId)?.body ?? '')
      }
      onClose={onClose}
    />
  );
}
