import {deriveDoneFields, type Callback} from '@servitakt/domain';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {SegmentedControl} from '@app/components/segmented-control';
import {showToast} from '@app/components/toast-host/showToast';
import {useNow} from '@app/hooks/useNow';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecords} from '@app/sync';
import {CallbackCard} from '../components/callback-card';
import {useCallbackCommands} from '../hooks/useCallbackCommands';
import {DONE_CALLBACKS_QUERY, OPEN_CALLBACKS_QUERY} from '../queries';

const TABS = ['open', 'done'] as const;

export function CallbacksScreen({
  navigation,
}: ScreenProps<'Callbacks'>): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {setDone} = useCallbackCommands();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const callbacks = useRecords(
    tab === 'open' ? OPEN_CALLBACKS_QUERY : DONE_CALLBACKS_QUERY,
  );

  async function toggleDone(callback: Callback): Promise<void> {
    const isQueued = await setDone(callback, !callback.done);
    if (!isQueued || callback.done) return;
    const completed = {...callback, ...deriveDoneFields(callback, true, now)};
    showToast(
      'success',
      t('callbacks.doneToast'),
      () => void setDone(completed, false),
    );
  }

  return (
    <Screen title={t('callbacks.title')}>
      <PagedList
        list={callbacks}
        header={
          <SegmentedControl
            options={TABS.map(value => ({
              value,
              label: t(`callbacks.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        }
        renderRow={callback => (
          <CallbackCard
            callback={callback}
            onPress={() =>
              navigation.navigate('CallbackDetail', {callbackId: callback.id})
            }
            onToggleDone={() => void toggleDone(callback)}
          />
        )}
        empty={
          <EmptyState
            icon={PhoneCall}
            title={t(`callbacks.emptyTitles.${tab}`)}
            hint={t(`callbacks.emptyHints.${tab}`)}
          />
        }
      />
      <Fab
        label={t('callbacks.new')}
        onPress={() => navigation.navigate('CallbackCreate')}
      />
    </Screen>
  );
}
