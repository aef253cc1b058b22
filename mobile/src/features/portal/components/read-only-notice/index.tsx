import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/notice';

export function ReadOnlyNotice(): ReactElement {
  const {t} = useTranslation();
  return <Notice tone="info" message={t('failures.rules.portalReadOnly')} />;
}
