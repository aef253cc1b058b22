import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline, type RecordList} from '@app/sync';
import {Button} from '../button';

/** Pages a list that is not virtualised, such as one in a sheet. */
export function LoadMoreButton({
  list,
  label,
}: {
  list: RecordList<unknown>;
  label?: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return list.hasMore && isOnline ? (
    <Button
      label={label ?? t('common.showMore')}
      variant="link"
      onPress={list.loadMore}
    />
  ) : null;
}
