import {isInvitationExpired, type Invitation} from '@servitakt/domain';
import Mail from 'lucide-react-native/icons/mail';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Section} from '@app/components/section';
import {useNow} from '@app/hooks/useNow';
import type {RecordList} from '@app/sync';
import {InvitationSheet} from './InvitationSheet';

export function InvitationList({
  invitations,
}: {
  invitations: RecordList<Invitation>;
}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const [openId, setOpenId] = useState<string | null>(null);
  const openInvitation = invitations.rows.find(({id}) => id === openId);

  return (
    <Section title={t('organisation.invitations')}>
      <RowGroup>
        {invitations.rows.map(invitation => (
          <ListRow
            key={invitation.id}
            leading={<IconTile icon={Mail} tone="warning" />}
            title={invitation.name}
            subtitle={invitation.email}
            trailing={
              isInvitationExpired(invitation, now) ? (
                <Chip label={t('organisation.expired')} tone="danger" />
              ) : undefined
            }
            onPress={() => setOpenId(invitation.id)}
          />
        ))}
      </RowGroup>
      <LoadMoreButton list={invitations} />
      {openInvitation && (
        <InvitationSheet
          invitation={openInvitation}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}
