import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {EntryDetails} from '../components/entry-details';

export function AuditEntryScreen({
  route,
}: ScreenProps<'AuditEntry'>): ReactElement {
  const {t} = useTranslation();
  const state = useRecord('auditEntries', route.params.entryId);
  if (!state.record)
    return <MissingRecordScreen title={t('audit.entry')} state={state} />;
  return (
    <Screen title={t('audit.entry')}>
      <ScrollBody>
        <EntryDetails entry={state.record} />
      </ScrollBody>
    </Screen>
  );
}
