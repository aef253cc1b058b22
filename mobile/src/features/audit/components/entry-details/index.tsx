import {useNavigation} from '@react-navigation/native';
import {auditQueries, buildQuery, type AuditEntry} from '@servitakt/domain';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Section} from '@app/components/section';
import {Text} from '@app/components/text';
import {useFormat} from '@app/i18n/useFormat';
import {useRecords} from '@app/sync';
import {
  describeAction,
  getKindLabel,
  isTicketHistory,
} from '../../describeEntry';
import {useEntrySubject} from '../../hooks/useEntrySubject';
import {ChangeList} from '../change-list';
import {ActorAvatar, EntryRow} from '../entry-row';

export function EntryDetails({entry}: {entry: AuditEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const subject = useEntrySubject(entry);
  const {entity, entityId, transactionId, userName} = entry;
  const transaction = useRecords(
    buildQuery(auditQueries.transactionEntries, {equals: {transactionId}}),
  );
  const relatedEntries = transaction.rows.filter(
    other => other.id !== entry.id && !isTicketHistory(other),
  );

  return (
    <>
      <Text variant="title" role="heading">
        {describeAction(t, entry)}
      </Text>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={subject.name}
          subtitle={getKindLabel(t, entity)}
          onPress={subject.openRecord ?? undefined}
        />
        <ListRow
          leading={<ActorAvatar name={userName} />}
          title={userName ?? t('audit.system')}
          subtitle={formatDateTime(entry.at)}
        />
      </RowGroup>
      <Section title={t(`audit.values.${entry.action}`)}>
        <ChangeList entry={entry} />
      </Section>
      <Button
        label={t('audit.recordHistory')}
        icon={History}
        variant="secondary"
        onPress={() => navigation.navigate('AuditLog', {entity, entityId})}
      />
      {relatedEntries.length > 0 && (
        <Section title={t('audit.related')}>
          {relatedEntries.map(other => (
            <EntryRow key={other.id} entry={other} />
          ))}
          <LoadMoreButton list={transaction} />
        </Section>
      )}
      <Text variant="caption" color="secondaryText">
        {t('audit.immutable')}
      </Text>
    </>
  );
}
