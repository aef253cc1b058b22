import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useInitialRecord} from '@app/hooks/useInitialRecord';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {CallbackForm} from '../components/callback-form';
import {useCallbackCommands} from '../hooks/useCallbackCommands';

export function CallbackCreateScreen(): ReactElement {
  const {createCallback} = useCallbackCommands();
  return <CallbackForm callback={null} onSave={createCallback} />;
}

export function CallbackEditScreen({
  route,
}: ScreenProps<'CallbackEdit'>): ReactElement {
  const {t} = useTranslation();
  const {updateCallback} = useCallbackCommands();
  const state = useRecord('callbacks', route.params.callbackId);
  const callback = useInitialRecord(state.record);
  if (!callback)
    return <MissingRecordScreen title={t('callbacks.edit')} state={state} />;
  return (
    <CallbackForm
      callback={callback}
      onSave={(fields, customer) => updateCallback(callback, fields, customer)}
    />
  );
}
