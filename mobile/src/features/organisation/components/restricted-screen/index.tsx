import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {Screen, ScrollBody} from '@app/components/screen';

/** What a deep link to an administration screen shows to a role without its permission. */
export function RestrictedScreen({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon={Lock}
          title={t('common.forbiddenTitle')}
          hint={t('common.forbiddenHint')}
        />
      </ScrollBody>
    </Screen>
  );
}
