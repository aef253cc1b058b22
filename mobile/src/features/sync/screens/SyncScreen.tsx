import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useIsOnline, useQueueEntries} from '@app/sync';
import {groupProblems, isQueued} from '@app/sync/queueEntry';
import {useSyncClient} from '@app/sync/SyncContext';
import {ProblemCard} from '../components/problem-card';
import {describeWrite} from '../describeEntry';

export function SyncScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const {sender} = useSyncClient();
  const now = useNow();
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const problemGroups = groupProblems(entries);
  const queuedEntries = entries.filter(isQueued);

  return (
    <Screen title={t('sync.title')}>
      <ScrollBody>
        {!isOnline && (
          <Notice tone="warning" message={t('sync.offlineNotice')} />
        )}
        {problemGroups.length > 0 && (
          <Section title={t('sync.problems')}>
            {problemGroups.map(group => (
              <ProblemCard key={group[0].id} group={group} />
            ))}
          </Section>
        )}
        {queuedEntries.length > 0 && (
          <Section
            title={t('sync.waiting')}
            action={
              isOnline
                ? {label: t('sync.sendNow'), onPress: () => sender.sendNow()}
                : undefined
            }>
            <RowGroup>
              {queuedEntries.map(entry => (
                <ListRow
                  key={entry.id}
                  leading={<IconTile icon={CloudUpload} tone="warning" />}
                  title={entry.label}
                  subtitle={`${describeWrite(t, entry)} · ${formatTimestamp(entry.createdAt, now)}`}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {problemGroups.length + queuedEntries.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            title={t('sync.doneTitle')}
            hint={t('sync.doneHint')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
