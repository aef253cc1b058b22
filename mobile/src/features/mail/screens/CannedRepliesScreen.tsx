import type {CannedReply} from '@servitakt/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {ListRow, RowGroup} from '@app/components/list-row';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {CannedReplySheet} from '../components/canned-reply-sheet';
import {CANNED_REPLIES_QUERY} from '../queries';

export function CannedRepliesScreen(): ReactElement {
  const {t} = useTranslation();
  const cannedReplies = useRecords(CANNED_REPLIES_QUERY);
  const [edit, setEdit] = useState<{cannedReply: CannedReply | null} | null>(
    null,
  );
  const canManage = usePermission('manageCannedReplies');
  if (!canManage) return <ForbiddenScreen title={t('mail.cannedReplies')} />;
  const addAction = {
    icon: Plus,
    label: t('mail.newCannedReply'),
    onPress: () => setEdit({cannedReply: null}),
  };
  return (
    <Screen
      title={t('mail.cannedReplies')}
      actions={<IconButton {...addAction} />}>
      <PagedList
        list={cannedReplies}
        renderRow={cannedReply => (
          <RowGroup>
            <ListRow
              title={cannedReply.title}
              subtitle={cannedReply.body.replace(/\s+/g, ' ')}
              onPress={() => setEdit({cannedReply})}
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon={MessageSquareText}
            title={t('mail.noCannedRepliesTitle')}
            hint={t('mail.noCannedRepliesHint')}
            action={addAction}
          />
        }
      />
      {edit && (
        <CannedReplySheet
          cannedReply={edit.cannedReply}
          onClose={() => setEdit(null)}
        />
      )}
    </Screen>
  );
}
